import { useDispatch, useSelector } from 'react-redux';
import { ListGroup } from '../../components/ListGroup.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { CYCLE_LENGTH_RANGE, PERIOD_LENGTH_RANGE } from '../../domain/constants.js';
import { listCycles } from '../../domain/cycleHistory.js';
import { setCycleSettings } from '../../store/memberEdits.js';
import { selectCycleSettings, selectForecast } from '../../store/memberSelectors.js';
import { LengthRow } from './LengthRow.js';

export function CycleSection() {
  const dispatch = useDispatch();
  const settings = useSelector(selectCycleSettings);
  const forecast = useSelector(selectForecast);
  const hasHistory = listCycles(forecast).some(cycle => cycle.status === 'counted');
  const historyNote = hasHistory
    ? `Your logged cycles average ${forecast.averageCycleLength} days, so estimates use that instead of the cycle length set here.`
    : undefined;

  return (
    <ListGroup title="Cycle" footnote={historyNote}>
      <LengthRow
        icon="sync-outline"
        title="Cycle length"
        description="Days, start to start"
        note={historyNote ?? 'Estimates use this until you have logged a full cycle.'}
        range={CYCLE_LENGTH_RANGE}
        value={settings.avgCycleLength}
        onChange={avgCycleLength => dispatch(setCycleSettings({ avgCycleLength }))}
      />
      <LengthRow
        icon="water-outline"
        title="Period length"
        description="Days"
        note="This sets how long each estimated period is. Days you have logged stay as they are."
        range={PERIOD_LENGTH_RANGE}
        value={settings.avgPeriodLength}
        onChange={avgPeriodLength => dispatch(setCycleSettings({ avgPeriodLength }))}
      />
      <SwitchRow
        icon="pause-circle-outline"
        title="Pause tracking"
        subtitle={settings.isPaused ? 'No estimates until you resume' : undefined}
        isOn={settings.isPaused}
        onChange={isPaused => dispatch(setCycleSettings({ isPaused }))}
      />
    </ListGroup>
  );
}
