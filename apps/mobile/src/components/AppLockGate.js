import { StyleSheet, View } from 'react-native';
import { useAppLock } from '../hooks/useAppLock.js';
import { AppLockCover } from './AppLockCover.js';

/** Covers `children` while the app is locked. They stay mounted, so no draft or practice is lost. */
export function AppLockGate({ children }) {
  const { isCovered, isLocked, unlock } = useAppLock();

  return (
    <View style={styles.fill}>
      <View style={styles.fill} collapsable={false} aria-hidden={isCovered}>
        {children}
      </View>
      {isCovered && <AppLockCover isLocked={isLocked} onUnlock={unlock} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
