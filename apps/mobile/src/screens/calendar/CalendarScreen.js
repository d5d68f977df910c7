import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { contentColumn, spacing } from '../../../styles/index.js';
import { Chip } from '../../components/Chip.js';
import { CycleNotices } from '../../components/CycleNotices.js';
import { FirstSyncState } from '../../components/FirstSyncState.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { TabHeader } from '../../components/TabHeader.js';
import { Text } from '../../components/Text.js';
import { getMonth } from '../../domain/dates.js';
import { ESTIMATE_NOTICE } from '../../domain/labels.js';
import { selectForecast, selectHasCycleData } from '../../store/memberSelectors.js';
import { describeAverage } from './calendarWording.js';
import { DaySheet } from './DaySheet.js';
import { MonthCard } from './MonthCard.js';
import { NextStartCard } from './NextStartCard.js';
import { PendingChangesLine } from './PendingChangesLine.js';

export function CalendarScreen({ navigation }) {
  const forecast = useSelector(selectForecast);
  const hasCycleData = useSelector(selectHasCycleData);
  // Null follows today, so that the grid moves on by itself when a month ends.
  const [browsedMonth, setBrowsedMonth] = useState(null);
  const [selectedDate, setSelectedDate] = useState(null);
  const currentMonth = getMonth(forecast.today);
  const month = browsedMonth ?? currentMonth;

  const todayButton = month !== currentMonth && (
    <Chip label="Today" aria-label="Back to today" onPress={() => setBrowsedMonth(null)} />
  );
  // The notice stays above the scrolling content, so that its Undo is always in view.
  const header = (
    <>
      <TabHeader title="Calendar" actions={todayButton} />
      {!selectedDate && <CycleNotices style={styles.notice} />}
    </>
  );

  if (!hasCycleData) {
    return (
      <Screen header={header}>
        <FirstSyncState />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <MonthCard
        month={month}
        onMonthChange={nextMonth => setBrowsedMonth(nextMonth === currentMonth ? null : nextMonth)}
        onDayPress={setSelectedDate}
      />
      <PendingChangesLine />
      <NextStartCard />
      <ListGroup>
        <ListRow
          icon="sync-outline"
          title="Your cycles"
          value={describeAverage(forecast).summary}
          onPress={() => navigation.navigate('CycleHistory')}
        />
        <ListRow
          icon="create-outline"
          title="Edit period dates"
          onPress={() => navigation.navigate('EditPeriodDates', { month })}
        />
      </ListGroup>
      <Text variant="caption" color="textMuted" align="center">
        {ESTIMATE_NOTICE}
      </Text>
      {selectedDate && <DaySheet date={selectedDate} onClose={() => setSelectedDate(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { ...contentColumn, paddingBottom: spacing.sm },
});
