import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/index.js';
import { Card } from './Card.js';
import { Divider } from './Divider.js';
import { Text } from './Text.js';

/** A card of rows with dividers between them, an optional `title` above and `footnote` below. */
export function ListGroup({ title, footnote, isInset, children }) {
  return (
    <View style={styles.group}>
      {title && (
        <Text role="heading" variant="label" weight="medium" color="textMuted">
          {title}
        </Text>
      )}
      <Card isInset={isInset} style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <Text variant="caption" color="textMuted">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { paddingVertical: 0 },
});
