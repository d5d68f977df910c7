import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../styles/index.js';
import { Text } from '../../../components/Text.js';

/** A titled group of fields. `detail` is a short figure at the end of the title line. */
export function FormSection({ title, detail, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.titleLine}>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {detail && (
          <Text variant="label" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
