import { View } from 'react-native';
import {
  borderWidths,
  corners,
  MAX_CELL_FONT_SCALE,
  sizes,
  spacing,
} from '../../../styles/index.js';
import { Scene } from '../../components/art/Scene.js';
import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { Header } from '../../components/Header.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { PHASES } from '../../domain/constants.js';
import { formatCoveragePair } from '../../domain/editor/coverage.js';
import { ENERGY_LABELS, formatCount, PHASE_LABELS } from '../../domain/labels.js';
import { createThemedStyles } from '../../hooks/useTheme.js';
import { useGetCoverageQuery } from '../../store/editorApi.js';
import { QueryPlaceholder } from './QueryPlaceholder.js';

// The daily pick skips the last three days' practices, so it needs a fourth to avoid a repeat.
const RECOMMENDED_COUNT = 4;

export function CoverageScreen() {
  const query = useGetCoverageQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Screen header={<Header title="Coverage" subtitle="Free, published practices" />}>
      {query.data ? <CoverageSummary coverage={query.data} /> : <QueryPlaceholder query={query} />}
    </Screen>
  );
}

function CoverageSummary({ coverage }) {
  const lowCount = coverage.filter(entry => entry.freeCount < RECOMMENDED_COUNT).length;
  return (
    <>
      <Banner
        icon={lowCount > 0 ? 'flag-outline' : 'checkmark-circle-outline'}
        title={
          lowCount > 0
            ? `${formatCount(lowCount, 'pair')} could use more practices`
            : 'Every phase and energy is covered'
        }
        message={`With ${RECOMMENDED_COUNT} or more, the practice of the day need not repeat within three days.`}
      />
      {PHASES.map(phase => (
        <PhaseCard
          key={phase}
          phase={phase}
          entries={coverage.filter(entry => entry.phase === phase)}
        />
      ))}
    </>
  );
}

function PhaseCard({ phase, entries }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.titleLine}>
        <Scene phase={phase} style={styles.scene} />
        <Text role="heading" weight="semiBold">
          {PHASE_LABELS[phase]}
        </Text>
      </View>
      <View style={styles.cells}>
        {entries.map(entry => (
          <CoverageCell key={entry.energy} entry={entry} />
        ))}
      </View>
    </Card>
  );
}

function CoverageCell({ entry }) {
  const styles = useStyles();
  const isLow = entry.freeCount < RECOMMENDED_COUNT;
  const textProps = {
    color: isLow ? 'link' : 'onFertile',
    maxFontSizeMultiplier: MAX_CELL_FONT_SCALE,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCoveragePair(entry)}: ${formatCount(entry.freeCount, 'free practice')}`}
      style={[styles.cell, isLow && styles.lowCell]}
    >
      <Text variant="heading" {...textProps}>
        {entry.freeCount}
      </Text>
      <Text variant="caption" weight="medium" {...textProps}>
        {ENERGY_LABELS[entry.energy]}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md, padding: spacing.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  scene: { ...corners.round, width: sizes.chip, height: sizes.chip },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    ...corners.control,
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: borderWidths.medium,
    borderColor: colors.transparent,
    backgroundColor: colors.fertile,
  },
  lowCell: { borderStyle: 'dashed', borderColor: colors.link, backgroundColor: colors.cardInset },
}));
