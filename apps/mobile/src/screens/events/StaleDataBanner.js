import { Banner } from '../../components/Banner.js';
import { isOfflineError } from '../../services/apiClient.js';

/** Shown above events that cannot be refreshed. Without an `error`, the phone is disconnected. */
export function StaleDataBanner({ error, onRetry }) {
  return (
    <Banner
      icon="cloud-offline-outline"
      title={!error || isOfflineError(error) ? "You're offline" : 'That did not refresh'}
      message="Times and seats may have changed."
      actions={[{ label: 'Try again', onPress: onRetry }]}
    />
  );
}
