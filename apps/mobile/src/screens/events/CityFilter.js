import { ChipGroup } from '../../components/ChipGroup.js';
import { useListEventCitiesQuery } from '../../store/eventsApi.js';

/** `city` is null for all cities. A selected city stays after its last event has gone. */
export function CityFilter({ city, onChange }) {
  const { data: cities = [] } = useListEventCitiesQuery();
  const names = [...new Set([...cities.map(({ name }) => name), city].filter(Boolean))];
  if (names.length < 2 && !city) return null;
  const options = [
    { value: null, label: 'All cities' },
    ...names.map(name => ({ value: name, label: name })),
  ];
  return <ChipGroup label="City" options={options} value={city} onChange={onChange} isScrollable />;
}
