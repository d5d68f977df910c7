import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/index.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

/** A message that blocks nothing. `actions` are `{ label, onPress }`. */
export function Banner({
  icon = 'information-circle-outline',
  title,
  message,
  actions = [],
  onDismiss,
  isInset,
  style,
}) {
  useAnnouncement([title, message].filter(Boolean).join('. '));

  return (
    <View style={style}>
      <Card isInset={isInset} style={styles.card}>
        <Icon name={icon} color="link" />
        <View style={styles.body}>
          {title && (
            <Text variant="label" weight="semiBold">
              {title}
            </Text>
          )}
          {message && (
            <Text variant="label" color={title ? 'textMuted' : 'text'}>
              {message}
            </Text>
          )}
          {actions.length > 0 && (
            <View style={styles.actions}>
              {actions.map(action => (
                <Button key={action.label} variant="text" {...action} />
              ))}
            </View>
          )}
        </View>
        {onDismiss && (
          <IconButton
            icon="close"
            label="Dismiss"
            variant="plain"
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  body: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginStart: -spacing.sm,
    marginBottom: -spacing.sm,
  },
  dismiss: { margin: -spacing.md, marginStart: -spacing.sm },
});
