import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { getMonth } from '../domain/dates.js';
import { setCycleSettings } from '../store/memberEdits.js';
import { selectForecast } from '../store/memberSelectors.js';
import { ListGroup } from './ListGroup.js';
import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';

export function LateOptionsSheet({ isVisible, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { nextStartDate, today } = useSelector(selectForecast);

  function addEarlierPeriod() {
    onClose();
    navigation.navigate('EditPeriodDates', { month: getMonth(nextStartDate ?? today) });
  }

  function pauseTracking() {
    onClose();
    dispatch(setCycleSettings({ isPaused: true }));
  }

  return (
    <Sheet isVisible={isVisible} title="Whenever you are ready" onClose={onClose}>
      <Text color="textMuted">It is also fine to leave things as they are.</Text>
      <ListGroup isInset>
        <ListRow
          icon="water-outline"
          title="Add an earlier period"
          subtitle="If one came and is not logged yet"
          onPress={addEarlierPeriod}
        />
        <ListRow
          icon="pause-circle-outline"
          title="Pause tracking"
          subtitle="Keep your practice, without estimates"
          trailing={null}
          onPress={pauseTracking}
        />
      </ListGroup>
    </Sheet>
  );
}
