import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/index.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** Shows and announces `message`; renders nothing without one. */
export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" color="destructive" />
      <Text variant="label" color="destructive" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
