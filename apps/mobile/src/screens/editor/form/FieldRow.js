import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../../styles/index.js';

/** Sets short fields side by side. */
export function FieldRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, field => (
        <View style={styles.cell}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexBasis: sizes.medallionCompact },
});
