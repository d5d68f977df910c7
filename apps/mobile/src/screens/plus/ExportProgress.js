import { View } from 'react-native';
import { corners, sizes, spacing } from '../../../styles/index.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PrimaryFill } from '../../components/PrimaryFill.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { createThemedStyles } from '../../hooks/useTheme.js';

// Each stage's span of the bar. Only the photos have progress of their own.
const STAGES = {
  entries: { label: 'Gathering your notes', startPercent: 8, endPercent: 8 },
  photos: { label: 'Adding your photos', startPercent: 12, endPercent: 85 },
  printing: { label: 'Laying out the pages', startPercent: 88, endPercent: 88 },
  sharing: { label: 'Ready to share', startPercent: 100, endPercent: 100 },
};

export function ExportProgress({ progress: { stage, completedCount = 0, totalCount = 1 } }) {
  const styles = useStyles();
  const { label, startPercent, endPercent } = STAGES[stage];
  const percent = Math.round(
    startPercent + ((endPercent - startPercent) * completedCount) / totalCount
  );
  const message =
    stage === 'photos' ? `Adding photo ${completedCount + 1} of ${totalCount}` : label;
  useAnnouncement(label);

  return (
    <EmptyState title="Making your PDF" message={message}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]}>
          <PrimaryFill />
        </View>
      </View>
    </EmptyState>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    ...corners.round,
    width: sizes.medallion,
    marginTop: spacing.base,
    backgroundColor: colors.track,
  },
  fill: { ...corners.round, height: spacing.sm, overflow: 'hidden' },
}));
