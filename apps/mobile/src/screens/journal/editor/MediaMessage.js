import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../../styles/index.js';
import { Icon } from '../../../components/Icon.js';
import { Text } from '../../../components/Text.js';

/** Stands in for a picture that cannot be shown in a MediaOverlay. */
export function MediaMessage({ icon, children }) {
  return (
    <View style={styles.message}>
      <Icon name={icon} size="xl" color="white" />
      <Text color="white" align="center">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: sizes.messageMaxWidth,
  },
});
