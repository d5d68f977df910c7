import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/index.js';
import { useAdapters } from '../hooks/useAdapters.js';
import { useToast } from '../hooks/useToast.js';
import { Card } from './Card.js';
import { EventMap } from './EventMap.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

export function EventVenue({ event }) {
  const { clipboard } = useAdapters();
  const showToast = useToast();

  async function copyAddress() {
    await clipboard.copyText(event.address);
    showToast({ message: 'Address copied' });
  }

  return (
    <Card style={styles.card}>
      <EventMap lat={event.lat} lng={event.lng} label={`Map with a pin in ${event.city}`} />
      <View style={styles.addressRow}>
        <View style={styles.address}>
          <Text weight="semiBold">{event.venueName}</Text>
          <Text variant="label" color="textMuted" selectable>
            {event.address}
          </Text>
        </View>
        <IconButton
          icon="copy-outline"
          label="Copy address"
          variant="inset"
          color="link"
          onPress={copyAddress}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  addressRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingTop: spacing.md,
  },
  address: { flex: 1 },
});
