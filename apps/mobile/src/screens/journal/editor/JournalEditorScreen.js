import { useState } from 'react';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../../components/EmptyState.js';
import { Header } from '../../../components/Header.js';
import { Screen } from '../../../components/Screen.js';
import { SkeletonList } from '../../../components/Skeleton.js';
import { useAdapters } from '../../../hooks/useAdapters.js';
import { useJournalQuery } from '../../../hooks/useJournalQuery.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { JournalErrorState } from '../JournalErrorState.js';
import { EntryForm } from './EntryForm.js';
import { loadEditorSource } from './loadEditorSource.js';
import { UnreadableEntry } from './UnreadableEntry.js';

/** Route params: `entryId`, or for a new entry any of `entryDate`, `mood` and `practiceId`. */
export function JournalEditorScreen({ route }) {
  const { random } = useAdapters();
  const today = useSelector(selectToday);
  // Fixed when the screen opens, so that a note begun before midnight keeps its date and text.
  const [loadSource] = useState(() => {
    const entryDate = route.params?.entryDate ?? today;
    const request = { ...route.params, entryDate, newEntryId: random.createUuid() };
    return repository => loadEditorSource(repository, request);
  });
  const { data: source, error, reload } = useJournalQuery(loadSource);

  if (!source) {
    return (
      <Screen header={<Header backType="close" />}>
        {error && <JournalErrorState onRetry={reload} />}
        {source === null && <EmptyState title="This note has been deleted" />}
        {!error && source === undefined && <SkeletonList rowCount={2} label="Opening your note" />}
      </Screen>
    );
  }
  if (source.savedEntry && source.savedEntry.status !== 'readable') {
    return <UnreadableEntry entry={source.savedEntry} />;
  }
  return <EntryForm source={source} />;
}
