import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { spacing } from '../../../styles/index.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { formatCount } from '../../domain/labels.js';
import { selectIsConnected } from '../../store/deviceSlice.js';
import { selectPendingOperationCount } from '../../store/queueSlice.js';
import { selectSyncError } from '../../store/statusSlice.js';

/** Appears only when edits cannot be sent, so that it does not flash after every tap. */
export function PendingChangesLine() {
  const pendingCount = useSelector(selectPendingOperationCount);
  const isSyncBlocked = useSelector(
    state => !selectIsConnected(state) || selectSyncError(state) !== null
  );
  if (pendingCount === 0 || !isSyncBlocked) return null;

  return (
    <View style={styles.line}>
      <Icon name="cloud-offline-outline" size="sm" color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {`${formatCount(pendingCount, 'change')} saved on this phone, waiting to sync`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
