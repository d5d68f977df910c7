import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../styles/index.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';

function LegalLink({ routeName }) {
  const navigation = useNavigation();
  return (
    <Touchable role="link" onPress={() => navigation.navigate(routeName)} style={styles.link}>
      <Text variant="caption" weight="semiBold" color="link">
        {routeName}
      </Text>
    </Touchable>
  );
}

export function LegalLinks() {
  return (
    <View style={styles.row}>
      <LegalLink routeName="Terms" />
      <Text variant="caption" color="link" aria-hidden>
        ·
      </Text>
      <LegalLink routeName="Privacy" />
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets are taller than their text, and overlap the spacing around the row.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -spacing.base,
    marginBottom: -spacing.md,
  },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
