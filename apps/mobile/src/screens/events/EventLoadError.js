import { ErrorState } from '../../components/ErrorState.js';

export function EventLoadError({ error, isRetrying, onRetry }) {
  return (
    <ErrorState
      error={error}
      offlineMessage="Events need a connection. Today, your calendar and your journal all still work."
      isRetrying={isRetrying}
      onRetry={onRetry}
    />
  );
}
