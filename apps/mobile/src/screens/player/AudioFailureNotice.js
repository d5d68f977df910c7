import { useState } from 'react';
import { Banner } from '../../components/Banner.js';

/** Mounted for each failure, so a dismissed notice returns when a retry fails too. */
export function AudioFailureNotice({ onRetry }) {
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <Banner
      icon="volume-mute-outline"
      message="The audio did not load. The steps keep time without it."
      actions={[{ label: 'Try again', onPress: onRetry }]}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
