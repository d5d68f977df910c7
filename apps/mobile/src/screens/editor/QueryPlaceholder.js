import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { SkeletonList } from '../../components/Skeleton.js';

/** Stands in for the data of an RTK Query result that is loading or has failed. */
export function QueryPlaceholder({ query: { error, isFetching, refetch } }) {
  if (!error) return <SkeletonList />;
  if (error.status === 403) {
    return (
      <EmptyState
        title="This is for editors"
        message="Your account no longer has editor access. The rest of Ritu works as before."
      />
    );
  }
  return <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />;
}
