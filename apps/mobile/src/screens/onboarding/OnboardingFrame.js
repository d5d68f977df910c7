import { View } from 'react-native';
import { corners, sceneBanner, spacing } from '../../../styles/index.js';
import { Scene } from '../../components/art/Scene.js';
import { Header } from '../../components/Header.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { createThemedStyles } from '../../hooks/useTheme.js';

const STEP_NUMBERS = [1, 2];

/** One onboarding step. `phase` adds a landscape where the window has room for it. */
export function OnboardingFrame({
  stepNumber,
  phase,
  title,
  description,
  onBack,
  footer,
  children,
}) {
  const styles = useStyles();
  const isCompact = useIsCompact();

  const header = (
    <Header onBack={onBack}>
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
        style={styles.progress}
      >
        {STEP_NUMBERS.map(number => (
          <View
            key={number}
            style={[styles.segment, number <= stepNumber && styles.reachedSegment]}
          />
        ))}
      </View>
    </Header>
  );

  return (
    <Screen header={header} footer={footer}>
      {phase && !isCompact && <Scene phase={phase} style={styles.scene} />}
      <View style={styles.titles}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
          {title}
        </Text>
        <Text variant="label" color="textMuted">
          {description}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  progress: { flex: 1, flexDirection: 'row', gap: spacing.xs, marginHorizontal: spacing.xs },
  segment: { ...corners.round, flex: 1, height: spacing.xs, backgroundColor: colors.track },
  reachedSegment: { backgroundColor: colors.link },
  scene: { ...sceneBanner, marginBottom: spacing.sm },
  titles: { gap: spacing.xs, marginBottom: spacing.sm },
}));
