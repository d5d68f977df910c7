import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { spacing } from '../../../styles/index.js';
import { Card } from '../../components/Card.js';
import { Divider } from '../../components/Divider.js';
import { MonthGrid } from '../../components/MonthGrid.js';
import { buildMonthMarkings } from '../../domain/monthMarkings.js';
import { useJournalDates } from '../../hooks/useJournalDates.js';
import { selectForecast } from '../../store/memberSelectors.js';
import { CalendarDay } from './CalendarDay.js';
import { Legend } from './Legend.js';

export function MonthCard({ month, onMonthChange, onDayPress }) {
  const forecast = useSelector(selectForecast);
  const journalDates = useJournalDates();

  return (
    <Card style={styles.card}>
      <MonthGrid
        month={month}
        markings={buildMonthMarkings({ forecast, month, journalDates })}
        DayComponent={CalendarDay}
        onMonthChange={onMonthChange}
        onDayPress={onDayPress}
      />
      <Divider />
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
