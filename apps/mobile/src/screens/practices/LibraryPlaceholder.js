import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { SkeletonList } from '../../components/Skeleton.js';
import { useRemoteRefresh } from '../../hooks/useRemoteRefresh.js';
import { selectHasCatalogue, selectPractices } from '../../store/catalogueSlice.js';
import { selectRefreshError } from '../../store/statusSlice.js';

/** Shown in place of an empty list: loading, a failed first load, or nothing to show. */
export function LibraryPlaceholder({ filter, onShowAll }) {
  const hasCatalogue = useSelector(selectHasCatalogue);
  const hasPractices = useSelector(state => selectPractices(state).length > 0);
  const error = useSelector(selectRefreshError);
  const { isRefreshing, refresh } = useRemoteRefresh();

  if (!hasCatalogue && !error) return <SkeletonList label="Loading practices" />;
  if (!hasCatalogue) {
    return (
      <ErrorState
        error={error}
        offlineMessage="Connect once to bring the practices to this phone. After that they work offline."
        isRetrying={isRefreshing}
        onRetry={refresh}
      />
    );
  }
  if (!hasPractices) {
    return <EmptyState title="No practices yet" message="New ones will appear here." />;
  }

  const { title, message } = filter.isFavouritesOnly
    ? { title: 'No favourites here yet', message: 'Tap the heart on a practice to keep it close.' }
    : { title: 'Nothing here yet', message: 'Another type or phase may have something for you.' };
  return (
    <EmptyState
      phase={filter.phase ?? undefined}
      title={title}
      message={message}
      action={{ label: 'See all practices', onPress: onShowAll }}
    />
  );
}
