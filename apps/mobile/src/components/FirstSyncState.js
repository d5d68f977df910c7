import { useDispatch, useSelector } from 'react-redux';
import { corners } from '../../styles/index.js';
import { ErrorState } from './ErrorState.js';
import { Skeleton, SkeletonList } from './Skeleton.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { selectSyncError } from '../store/statusSlice.js';
import { syncNow } from '../store/sync.js';

/** Stands in for a screen on a new phone until the member's history has arrived. */
export function FirstSyncState() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const syncError = useSelector(selectSyncError);

  if (syncError) {
    return (
      <ErrorState
        error={syncError}
        offlineMessage="Ritu needs a connection once, to bring your dates to this phone."
        onRetry={() => dispatch(syncNow())}
      />
    );
  }
  return (
    <>
      <Skeleton style={styles.scene} />
      <SkeletonList rowCount={1} label="Loading your day" />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scene: { ...corners.hero, flexGrow: 1, backgroundColor: colors.cardInset },
}));
