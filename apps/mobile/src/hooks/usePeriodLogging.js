import { useDispatch } from 'react-redux';
import { logPeriodChanges } from '../store/periodLogging.js';

/** Returns `setPeriodDay({ date, isLogged, flow? })`, which may raise one of the CycleNotices. */
export function usePeriodLogging() {
  const dispatch = useDispatch();
  return { setPeriodDay: change => dispatch(logPeriodChanges([change])) };
}
