import { View } from 'react-native';
import {
  contentColumn,
  corners,
  createShadow,
  MAX_CELL_FONT_SCALE,
  sizes,
  spacing,
} from '../../styles/index.js';
import { Icon } from '../components/Icon.js';
import { Text } from '../components/Text.js';
import { Touchable } from '../components/Touchable.js';
import { TAB_BAR_OVERLAP } from '../hooks/useBottomInset.js';
import { createThemedStyles } from '../hooks/useTheme.js';

const TAB_ICONS = {
  Today: 'sunny',
  Calendar: 'calendar',
  Practices: 'leaf',
  Journal: 'book',
  Events: 'people',
};

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();

  function openTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isActive = index === state.index;
          const color = isActive ? 'link' : 'textMuted';
          const icon = TAB_ICONS[route.name];
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isActive}
              onPress={() => openTab(route)}
              style={styles.tab}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} size="lg" color={color} />
              <Text
                variant="caption"
                weight={isActive ? 'bold' : 'medium'}
                color={color}
                maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    ...corners.card,
    ...createShadow(colors.shadow, 'high'),
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    marginTop: -TAB_BAR_OVERLAP,
    backgroundColor: colors.card,
  },
  tabs: { ...contentColumn, flexDirection: 'row', paddingHorizontal: spacing.sm },
  tab: {
    flex: 1,
    minHeight: sizes.row,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
}));
