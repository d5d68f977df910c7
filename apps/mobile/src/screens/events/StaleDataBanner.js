import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { isOfflineError } from '../../services/apiClient.js';
import { selectIsConnected } from '../../store/deviceSlice.js';

/** Shown above events that loaded earlier and cannot be refreshed now. */
export function StaleDataBanner({ error, onRetry, style }) {
  const isConnected = useSelector(selectIsConnected);
  if (isConnected && !error) return null;
  const isOffline = !isConnected || isOfflineError(error);
  return (
    <Banner
      icon="cloud-offline-outline"
      title={isOffline ? "You're offline" : 'That did not refresh'}
      message="Times and seats may have changed since this loaded."
      actions={[{ label: 'Try again', onPress: onRetry }]}
      style={style}
    />
  );
}
