import { useState } from 'react';
import { FlatList } from 'react-native';
import { Divider } from '../../../components/Divider.js';
import { RadioRow } from '../../../components/RadioRow.js';
import { SearchField } from '../../../components/SearchField.js';
import { Text } from '../../../components/Text.js';
import { formatTimeZoneName, searchTimeZones } from '../../../domain/editor/timeZoneSearch.js';
import { QueryPlaceholder } from '../QueryPlaceholder.js';

/** `query` is the result of useListTimeZonesQuery. The chosen zone is listed first. */
export function TimeZonePicker({ query, value, onSelect }) {
  const [searchText, setSearchText] = useState('');
  if (!query.data) return <QueryPlaceholder query={query} />;
  const matches = searchTimeZones(query.data, searchText);

  return (
    <>
      <SearchField
        label="Search by city or zone"
        value={searchText}
        onChangeText={setSearchText}
        isInset
      />
      <FlatList
        role="radiogroup"
        aria-label="Time zones"
        data={[
          ...matches.filter(zone => zone.name === value),
          ...matches.filter(zone => zone.name !== value),
        ]}
        keyExtractor={zone => zone.name}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { name, description } }) => (
          <RadioRow
            title={formatTimeZoneName(name)}
            subtitle={description}
            isSelected={name === value}
            onPress={() => onSelect(name)}
          />
        )}
        ListEmptyComponent={
          <Text color="textMuted" align="center">
            No zone matches. Try the country’s capital or largest city.
          </Text>
        }
      />
    </>
  );
}
