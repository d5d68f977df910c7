import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, MAX_CELL_FONT_SCALE, sizes, spacing } from '../../../styles/index.js';
import { Pose } from '../../components/art/Pose.js';
import { Scene } from '../../components/art/Scene.js';
import { Text } from '../../components/Text.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';

export function WelcomeHero() {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();

  return (
    <Scene
      phase="follicular"
      style={[styles.hero, { paddingTop: insets.top + (isCompact ? spacing.xs : spacing.x2l) }]}
    >
      <Text
        role="heading"
        variant={isCompact ? 'display' : 'wordmark'}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        Ritu
      </Text>
      <Text align="center">{'Yoga, breath and stillness,\nin step with your cycle.'}</Text>
      <View style={[styles.stage, isCompact && styles.compactStage]}>
        <Pose name="easy-seat" style={styles.figure} />
      </View>
    </Scene>
  );
}

const styles = StyleSheet.create({
  hero: {
    ...corners.hero,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    flexGrow: 1,
    alignItems: 'center',
  },
  stage: {
    flexGrow: 1,
    alignSelf: 'stretch',
    minHeight: sizes.thumbnail,
    marginTop: spacing.base,
    marginBottom: spacing.x4l,
  },
  compactStage: { marginBottom: spacing.md },
  figure: { position: 'absolute', bottom: 0, width: '100%', height: '74%' },
});
