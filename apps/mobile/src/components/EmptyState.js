import { StyleSheet, View } from 'react-native';
import { corners, sizes, spacing } from '../../styles/index.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { Scene } from './art/Scene.js';
import { Button } from './Button.js';
import { Text } from './Text.js';

/** A round landscape with a title, an optional message and `action` (Button props). */
export function EmptyState({ phase = 'luteal', title, message, action, children }) {
  const sceneSize = useIsCompact() ? sizes.medallionCompact : sizes.medallion;
  return (
    <View style={styles.container}>
      <Scene phase={phase} style={[styles.scene, { width: sceneSize, height: sceneSize }]} />
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {message && (
        <Text variant="label" color="textMuted" align="center" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.base,
  },
  scene: { ...corners.round, marginBottom: spacing.lg },
  title: { maxWidth: sizes.messageTitleMaxWidth },
  text: { maxWidth: sizes.messageMaxWidth },
  action: { marginTop: spacing.base },
});
