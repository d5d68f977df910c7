import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/index.js';
import { Card } from '../../components/Card.js';
import { IconCircle } from '../../components/IconCircle.js';
import { Text } from '../../components/Text.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';

/** Says why the Paywall shows no plans. */
export function StatusCard({ icon, title, message }) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card style={styles.card}>
      <IconCircle icon={icon} />
      <View style={styles.body}>
        <Text role="heading" weight="semiBold">
          {title}
        </Text>
        <Text variant="label" color="textMuted">
          {message}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1 },
});
