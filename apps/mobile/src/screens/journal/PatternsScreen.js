import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { Header } from '../../components/Header.js';
import { Note } from '../../components/Note.js';
import { Screen } from '../../components/Screen.js';
import { SkeletonList } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { findPhasePatterns, getPatternRange } from '../../domain/journalPatterns.js';
import { useJournalQuery } from '../../hooks/useJournalQuery.js';
import { selectPractices } from '../../store/catalogueSlice.js';
import { selectForecast } from '../../store/memberSelectors.js';
import { selectTodayPhase } from '../../store/todaySelectors.js';
import { JournalErrorState } from './JournalErrorState.js';
import { PatternCard } from './PatternCard.js';

function PatternList({ startDate, endDate }) {
  const forecast = useSelector(selectForecast);
  const practices = useSelector(selectPractices);
  const currentPhase = useSelector(selectTodayPhase);
  const readEntries = useCallback(
    (repository, signal) => repository.readRange({ startDate, endDate, signal }),
    [startDate, endDate]
  );
  const { data: entries, error, reload } = useJournalQuery(readEntries, 'entries');

  if (error) return <JournalErrorState onRetry={reload} />;
  if (!entries) return <SkeletonList label="Reading your notes" />;
  return (
    <>
      <Text color="textMuted">
        What came up most in your notes over your last six cycles. Each cycle may still be
        different.
      </Text>
      {findPhasePatterns({ entries, forecast, practices }).map(pattern => (
        <PatternCard
          key={pattern.phase}
          pattern={pattern}
          isCurrentPhase={pattern.phase === currentPhase}
        />
      ))}
      <Note icon="lock-closed">
        Worked out on this phone each time you look. Nothing is stored or sent.
      </Note>
    </>
  );
}

export function PatternsScreen({ navigation }) {
  const range = getPatternRange(useSelector(selectForecast));
  return (
    <Screen header={<Header title="Your patterns" />}>
      {range ? (
        <PatternList {...range} />
      ) : (
        <EmptyState
          title="No patterns yet"
          message="Once a period is logged, Ritu can tell which phase each note belongs to."
          action={{ label: 'Add a period', onPress: () => navigation.navigate('EditPeriodDates') }}
        />
      )}
    </Screen>
  );
}
