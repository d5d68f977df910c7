import { useNavigation } from '@react-navigation/native';
import { IconCircle } from '../../components/IconCircle.js';
import { LinkCard } from '../../components/LinkCard.js';
import { summariseEntry } from '../../domain/journalSummary.js';
import { useEntryTitles } from './useEntryTitles.js';

export function DraftCard({ draft }) {
  const navigation = useNavigation();
  const { dateTitle } = useEntryTitles(draft.entryDate);
  return (
    <LinkCard
      leading={<IconCircle icon="create-outline" />}
      title={`Draft · ${dateTitle}`}
      subtitle={summariseEntry(draft)}
      onPress={() => navigation.navigate('JournalEditor', { entryId: draft.id })}
    />
  );
}
