import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** A quiet remark that starts with an icon. */
export function Note({ icon, style, children }) {
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} color="link" />
      <Text variant="label" color="textMuted" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
