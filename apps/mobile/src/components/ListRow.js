import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A row of a ListGroup or sheet. With `onPress` it is a button that ends in a chevron. */
export function ListRow({
  icon,
  iconColor = 'link',
  title,
  subtitle,
  value,
  isDestructive,
  trailing,
  ...touchableProps
}) {
  const rowStyle = [styles.row, subtitle ? styles.subtitledRow : null];
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'destructive' : iconColor} />}
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text color={isDestructive ? 'destructive' : 'text'} style={styles.title}>
            {title}
          </Text>
          {value ? (
            <Text variant="label" color="textMuted" style={styles.title}>
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="label" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (!touchableProps.onPress) {
    return (
      <View style={rowStyle}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      style={rowStyle}
      {...touchableProps}
    >
      {content}
      {trailing === undefined ? <Icon name="chevron-forward" size="sm" /> : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  subtitledRow: { paddingVertical: spacing.md },
  body: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
