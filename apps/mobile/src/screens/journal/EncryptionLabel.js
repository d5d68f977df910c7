import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/index.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';

export function EncryptionLabel({ children }) {
  return (
    <View style={styles.row}>
      <Icon name="lock-closed" size="xs" color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
