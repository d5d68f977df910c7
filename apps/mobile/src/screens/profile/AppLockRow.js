import { useDispatch, useSelector } from 'react-redux';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useToast } from '../../hooks/useToast.js';
import { preferencesChanged, selectPreferences } from '../../store/preferencesSlice.js';

export function AppLockRow() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { localAuthentication } = useAdapters();
  const { isAppLockOn } = useSelector(selectPreferences);

  async function enableLock() {
    if (!(await localAuthentication.isAvailable())) {
      showToast({ message: 'Set a passcode on your phone first. Ritu uses it to unlock.' });
    } else if (await localAuthentication.authenticate('Turn on the lock for Ritu')) {
      dispatch(preferencesChanged({ isAppLockOn: true }));
    }
  }

  return (
    <SwitchRow
      icon="finger-print-outline"
      title="Lock the app"
      isOn={isAppLockOn}
      onChange={isOn =>
        isOn ? enableLock() : dispatch(preferencesChanged({ isAppLockOn: false }))
      }
    />
  );
}
