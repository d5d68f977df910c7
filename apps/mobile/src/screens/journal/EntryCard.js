import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/index.js';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { JournalEntryIcon } from '../../components/JournalEntryIcon.js';
import { Text } from '../../components/Text.js';
import { createExcerpt } from '../../domain/journalSearch.js';
import { UNREADABLE_ENTRY_TEXT } from '../../domain/journalSummary.js';
import { formatCount } from '../../domain/labels.js';
import { getMoodLabel } from '../../domain/moods.js';
import { PhotoThumbnail, useThumbnailSize } from './JournalPhoto.js';
import { useEntryTitles } from './useEntryTitles.js';

/** `query` moves the text preview to the first match of a search. */
export const EntryCard = memo(function EntryCard({ entry, query }) {
  const navigation = useNavigation();
  const thumbnailSize = useThumbnailSize();
  const { dateTitle, cycleTitle } = useEntryTitles(entry.entryDate);
  const { tags = [], photoIds = [] } = entry;
  const isReadable = entry.status === 'readable';
  const excerpt = isReadable ? createExcerpt(entry.text, query) : UNREADABLE_ENTRY_TEXT;
  const photoCountText = photoIds.length > 0 && formatCount(photoIds.length, 'photo');
  const labelParts = [
    dateTitle,
    cycleTitle,
    excerpt,
    ...tags,
    getMoodLabel(entry.mood),
    photoCountText,
  ];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('JournalEditor', { entryId: entry.id })}
      style={styles.card}
    >
      <View style={styles.heading}>
        <JournalEntryIcon entry={entry} />
        <View style={styles.titles}>
          <Text weight="semiBold">{dateTitle}</Text>
          {cycleTitle && (
            <Text variant="caption" color="textMuted">
              {cycleTitle}
            </Text>
          )}
        </View>
      </View>
      {excerpt !== '' && (
        <Text color={isReadable ? 'text' : 'textMuted'} numberOfLines={3}>
          {excerpt}
        </Text>
      )}
      {tags.length > 0 && (
        <View style={styles.row}>
          {tags.map(tag => (
            <Badge key={tag} label={tag} />
          ))}
        </View>
      )}
      {photoIds.length > 0 && (
        <View style={styles.row}>
          {photoIds.map(photoId => (
            <PhotoThumbnail
              key={photoId}
              entryId={entry.id}
              photoId={photoId}
              size={thumbnailSize}
            />
          ))}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
