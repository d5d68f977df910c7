import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { isOfflineError } from '../services/apiClient.js';
import { EmptyState } from './EmptyState.js';

/** A failed load with a retry. An `error` without a response shows the offline wording. */
export function ErrorState({
  error,
  title = 'That did not load',
  message = 'Something went wrong on our side. Please try again in a moment.',
  offlineMessage = 'This needs a connection. Today, your calendar and your journal all still work.',
  isRetrying,
  onRetry,
}) {
  const isOffline = isOfflineError(error);
  const shownTitle = isOffline ? "You're offline" : title;
  useAnnouncement(shownTitle);

  return (
    <EmptyState
      phase="menstrual"
      title={shownTitle}
      message={isOffline ? offlineMessage : message}
      action={{ label: 'Try again', icon: 'refresh', isLoading: isRetrying, onPress: onRetry }}
    />
  );
}
