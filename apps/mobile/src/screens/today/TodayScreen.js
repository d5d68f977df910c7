import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { corners, spacing } from '../../../styles/index.js';
import { Scene } from '../../components/art/Scene.js';
import { CycleNotices } from '../../components/CycleNotices.js';
import { FirstSyncState } from '../../components/FirstSyncState.js';
import { Screen } from '../../components/Screen.js';
import { TabHeader } from '../../components/TabHeader.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { selectLocalHour, selectToday } from '../../store/deviceSlice.js';
import { selectHasCycleData } from '../../store/memberSelectors.js';
import { selectHasCycleNotice } from '../../store/periodLogging.js';
import { selectTodayPhase } from '../../store/todaySelectors.js';
import { CycleHeadline } from './CycleHeadline.js';
import { DailyHint } from './DailyHint.js';
import { DailyPracticeCard } from './DailyPracticeCard.js';
import { EnergyChip } from './EnergyChip.js';
import { LogPeriodButton } from './LogPeriodButton.js';
import { getGreeting } from './todayWording.js';

/** The landscape takes whatever height is left, so the screen scrolls only with enlarged text. */
export function TodayScreen() {
  const { formatWeekdayDate } = useFormatters();
  const isCompact = useIsCompact();
  const today = useSelector(selectToday);
  const hour = useSelector(selectLocalHour);
  const phase = useSelector(selectTodayPhase);
  const hasCycleNotice = useSelector(selectHasCycleNotice);
  const hasCycleData = useSelector(selectHasCycleData);

  return (
    <Screen
      header={<TabHeader overline={formatWeekdayDate(today)} title={getGreeting(hour)} />}
      contentStyle={isCompact && styles.compactContent}
    >
      {hasCycleData ? (
        <>
          <Scene phase={phase} style={[styles.scene, isCompact && styles.compactScene]}>
            <CycleHeadline />
            <EnergyChip />
          </Scene>
          {hasCycleNotice ? <CycleNotices /> : <DailyHint />}
          <DailyPracticeCard />
          <LogPeriodButton />
        </>
      ) : (
        <FirstSyncState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  compactContent: { gap: spacing.sm, paddingTop: 0 },
  scene: {
    ...corners.hero,
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingTop: spacing.xl,
  },
  compactScene: { gap: spacing.sm, paddingTop: spacing.md },
});
