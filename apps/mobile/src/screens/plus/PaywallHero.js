import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, spacing } from '../../../styles/index.js';
import { Scene } from '../../components/art/Scene.js';
import { Header } from '../../components/Header.js';
import { Text } from '../../components/Text.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';

// The hills' height as a share of the scene's width. Text stays above them.
const HILL_HEIGHT_RATIO = 0.34;
const COMPACT_HILL_HEIGHT_RATIO = 0.3;

export function PaywallHero({ trailing }) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isCompact = useIsCompact();
  const paddingBottom = width * (isCompact ? COMPACT_HILL_HEIGHT_RATIO : HILL_HEIGHT_RATIO);

  return (
    <Scene
      phase="luteal"
      style={[styles.scene, { paddingTop: insets.top + spacing.xs, paddingBottom }]}
    >
      <Header backType="close" trailing={trailing} />
      <View style={styles.titles}>
        <Text role="heading" variant={isCompact ? 'title' : 'display'} align="center">
          Ritu Plus
        </Text>
        <Text align="center">More room to go deeper.</Text>
      </View>
    </Scene>
  );
}

const styles = StyleSheet.create({
  scene: { ...corners.hero, borderTopLeftRadius: 0, borderTopRightRadius: 0, flexGrow: 1 },
  titles: { paddingHorizontal: spacing.base },
});
