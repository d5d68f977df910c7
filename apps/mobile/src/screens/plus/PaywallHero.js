import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, spacing } from '../../../styles/index.js';
import { Scene } from '../../components/art/Scene.js';
import { Header } from '../../components/Header.js';
import { Text } from '../../components/Text.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';

/** The height of the scene's hills and sun, as a share of its width. Text stays above them. */
export const HORIZON_PADDING = '35%';

export function PaywallHero({ trailing }) {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();

  return (
    <Scene phase="luteal" style={[styles.scene, { paddingTop: insets.top + spacing.xs }]}>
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
  scene: {
    ...corners.hero,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    flexGrow: 1,
    paddingBottom: HORIZON_PADDING,
  },
  titles: { paddingHorizontal: spacing.base },
});
