import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { corners } from '../../styles/index.js';
import { ErrorState } from './ErrorState.js';
import { Skeleton, SkeletonList } from './Skeleton.js';
import { selectSyncError } from '../store/statusSlice.js';
import { syncNow } from '../store/sync.js';

/** Stands in for a screen on a new phone until the member's history has arrived. */
export function FirstSyncState() {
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

const styles = StyleSheet.create({
  scene: { ...corners.hero, flexGrow: 1 },
});
