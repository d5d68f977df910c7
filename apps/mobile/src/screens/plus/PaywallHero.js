import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, MAX_CELL_FONT_SCALE, spacing } from '../../../styles/index.js';
import { Scene } from '../../components/art/Scene.js';
import { Header } from '../../components/Header.js';
import { Text } from '../../components/Text.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';

/** The height of the scene's hills and sun, as a share of its width. Text stays above them. */
export const HORIZON_PADDING = '38%';

export function PaywallHero({ trailing }) {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  // Taller titles would enlarge the drawing until its sun lay behind them.
  const textProps = { align: 'center', maxFontSizeMultiplier: MAX_CELL_FONT_SCALE };

  return (
    <Scene phase="luteal" style={[styles.scene, { paddingTop: insets.top + spacing.xs }]}>
      <Header backType="close" trailing={trailing} />
      <View style={styles.titles}>
        <Text role="heading" variant={isCompact ? 'title' : 'display'} {...textProps}>
          Ritu Plus
        </Text>
        {/* A small phone shows the feature list below the fold, so this line stands in for it. */}
        <Text variant={isCompact ? 'label' : 'body'} {...textProps}>
          {isCompact ? 'Extended practices, prompts and PDF export' : 'More room to go deeper.'}
        </Text>
      </View>
    </Scene>
  );
}

const styles = StyleSheet.create({
  scene: {
    ...corners.hero,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    flexGrow: 1,
    paddingBottom: HORIZON_PADDING,
  },
  titles: { paddingHorizontal: spacing.base },
});
