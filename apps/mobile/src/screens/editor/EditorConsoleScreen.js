import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentColumn, spacing } from '../../../styles/index.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { Header } from '../../components/Header.js';
import { IconButton } from '../../components/IconButton.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { RecordList } from './RecordList.js';
import { RECORD_TYPES, STATUS_LABELS } from './recordTypes.js';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 100;
const TYPE_OPTIONS = Object.entries(RECORD_TYPES).map(([value, { label }]) => ({ value, label }));

export function EditorConsoleScreen({ navigation }) {
  const [type, setType] = useState('practices');
  const [status, setStatus] = useState(null);
  const [searchText, setSearchText] = useState('');
  const debouncedSearch = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const search = searchText === '' ? '' : debouncedSearch;
  const { noun, routeName, statuses } = RECORD_TYPES[type];
  const statusOptions = [
    { value: null, label: 'All' },
    ...statuses.map(value => ({ value, label: STATUS_LABELS[value] })),
  ];

  function clearFilters() {
    setStatus(null);
    setSearchText('');
  }

  function selectType(nextType) {
    clearFilters();
    setType(nextType);
  }

  const addButton = (
    <IconButton
      icon="add"
      label={`New ${noun}`}
      variant="primary"
      onPress={() => navigation.navigate(routeName)}
    />
  );
  const coverageLink = (
    <ListGroup>
      <ListRow
        icon="grid-outline"
        title="Coverage"
        value="By phase and energy"
        onPress={() => navigation.navigate('EditorCoverage')}
      />
    </ListGroup>
  );

  return (
    <Screen isScrollable={false} header={<Header title="Editor console" trailing={addButton} />}>
      <View style={styles.filters}>
        <SegmentedControl
          label="Content type"
          options={TYPE_OPTIONS}
          value={type}
          onChange={selectType}
        />
        <SearchField
          label={`Search ${type}`}
          value={searchText}
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={setSearchText}
        />
        <ChipGroup
          label="Status"
          options={statusOptions}
          value={status}
          onChange={setStatus}
          isScrollable
        />
      </View>
      <RecordList
        key={type}
        type={type}
        status={status}
        search={search}
        header={type === 'practices' && !search ? coverageLink : null}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { ...contentColumn, gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.xs },
});
