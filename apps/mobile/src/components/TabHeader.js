import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { headerRow, MAX_CELL_FONT_SCALE } from '../../styles/index.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

/** The header of a tab: its title, optional `actions`, and the button that opens Profile. */
export function TabHeader({ title, overline, actions }) {
  const navigation = useNavigation();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CELL_FONT_SCALE };
  return (
    <View style={headerRow}>
      <View style={styles.titles}>
        {overline && (
          <Text variant="label" color="textMuted" {...textProps}>
            {overline}
          </Text>
        )}
        <Text role="heading" variant={overline ? 'heading' : 'title'} {...textProps}>
          {title}
        </Text>
      </View>
      {actions}
      <IconButton
        icon="person-outline"
        label="Profile"
        onPress={() => navigation.navigate('Profile')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
