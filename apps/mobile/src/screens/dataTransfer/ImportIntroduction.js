import { StyleSheet, View } from 'react-native';
import { sceneBanner, spacing } from '../../../styles/index.js';
import { Scene } from '../../components/art/Scene.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { Note } from '../../components/Note.js';
import { Text } from '../../components/Text.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';

const SOURCES = [
  {
    icon: 'document-text-outline',
    title: 'Clue',
    subtitle: 'measurements.json, or a .cluedata backup',
  },
  { icon: 'document-text-outline', title: 'Flo', subtitle: 'The .json file in your export' },
  { icon: 'document-text-outline', title: 'drip', subtitle: 'The exported .csv file' },
  {
    icon: 'grid-outline',
    title: 'Ritu or a spreadsheet',
    subtitle: 'A .csv with a “date” or “start” column',
  },
];

export function ImportIntroduction({ hasScene }) {
  const isCompact = useIsCompact();
  return (
    <>
      {hasScene && !isCompact && <Scene phase="follicular" style={sceneBanner} />}
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          Bring your history with you
        </Text>
        <Text variant="label" color="textMuted">
          Export your data from the other app, then choose the file here. You will see a preview
          first.
        </Text>
      </View>
      <ListGroup>
        {SOURCES.map(source => (
          <ListRow key={source.title} {...source} />
        ))}
      </ListGroup>
      <Note icon="lock-closed-outline">
        The file is read on this phone. Only dates and flow are kept.
      </Note>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs, marginVertical: spacing.xs },
});
