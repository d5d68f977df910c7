import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/index.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** A card that opens something: a `leading` picture, a title, one line of detail and a chevron. */
export function LinkCard({ leading, title, subtitle, ...cardProps }) {
  return (
    <Card aria-label={`${title}, ${subtitle}`} style={styles.card} {...cardProps}>
      {leading}
      <View style={styles.body}>
        <Text weight="semiBold">{title}</Text>
        <Text variant="label" color="textMuted" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-forward" size="sm" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  body: { flex: 1 },
});
