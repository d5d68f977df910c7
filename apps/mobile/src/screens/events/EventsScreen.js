import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { contentColumn, spacing } from '../../../styles/index.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { TabHeader } from '../../components/TabHeader.js';
import { createOptions } from '../../domain/labels.js';
import { invalidateEvents } from '../../store/eventsApi.js';
import { CityFilter } from './CityFilter.js';
import { MyEvents } from './MyEvents.js';
import { UpcomingEvents } from './UpcomingEvents.js';

const VIEW_OPTIONS = createOptions({ upcoming: 'Upcoming', mine: 'My events' });

export function EventsScreen() {
  const [view, setView] = useState('upcoming');
  const [city, setCity] = useState(null);
  useReloadOnReturn();

  return (
    <Screen header={<TabHeader title="Events" />} isScrollable={false}>
      <View style={styles.controls}>
        <SegmentedControl
          label="Events to show"
          options={VIEW_OPTIONS}
          value={view}
          onChange={setView}
        />
        {view === 'upcoming' && <CityFilter city={city} onChange={setCity} />}
      </View>
      {view === 'upcoming' ? (
        <UpcomingEvents key={city} city={city} onClearCity={() => setCity(null)} />
      ) : (
        <MyEvents onBrowse={() => setView('upcoming')} />
      )}
    </Screen>
  );
}

/** Seats change while the member is on another screen. */
function useReloadOnReturn() {
  const dispatch = useDispatch();
  const hasBeenFocusedRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocusedRef.current) dispatch(invalidateEvents());
      hasBeenFocusedRef.current = true;
    }, [dispatch])
  );
}

const styles = StyleSheet.create({
  controls: { ...contentColumn, gap: spacing.sm, paddingBottom: spacing.xs },
});
