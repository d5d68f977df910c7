import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/index.js';
import { IconCircle } from '../../components/IconCircle.js';
import { Text } from '../../components/Text.js';
import { PLUS_FEATURES } from './plusFeatures.js';

export function FeatureList() {
  return (
    <View style={styles.list}>
      {PLUS_FEATURES.map(({ capability, icon, title, description }) => (
        <View key={capability} accessible style={styles.row}>
          <IconCircle icon={icon} variant="card" />
          <View style={styles.body}>
            <Text weight="semiBold">{title}</Text>
            <Text variant="label" color="textMuted">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1 },
});
