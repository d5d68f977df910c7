import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Icon } from '../../components/Icon.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { TimeSheet } from '../../components/TimeSheet.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectCycleSettings } from '../../store/memberSelectors.js';
import { preferencesChanged, selectPreferences } from '../../store/preferencesSlice.js';
import { useEventUpdates } from './useEventUpdates.js';
import { useNotificationPermission } from './useNotificationPermission.js';

export function NotificationSection() {
  const dispatch = useDispatch();
  const { linking } = useAdapters();
  const { formatTime } = useFormatters();
  const { permission, ensurePermission } = useNotificationPermission();
  const { wantsEventUpdates, isSaving, saveEventUpdates } = useEventUpdates();
  const { isDailyReminderOn, dailyReminderTime, isPeriodReminderOn } =
    useSelector(selectPreferences);
  const { isPaused } = useSelector(selectCycleSettings);
  const [isTimeSheetVisible, setIsTimeSheetVisible] = useState(false);
  const isGranted = permission === 'granted';
  const savePreferences = changes => dispatch(preferencesChanged(changes));

  // A switch is on only when its notification can arrive.
  function createSwitchProps(isEnabled, saveSetting) {
    return {
      isOn: isEnabled && isGranted,
      isDisabled: permission === 'denied',
      async onChange(isOn) {
        if (!isOn || (await ensurePermission())) saveSetting(isOn);
      },
    };
  }

  return (
    <>
      <ListGroup title="Notifications">
        {permission === 'denied' && (
          <ListRow
            role="link"
            icon="notifications-off-outline"
            title="Notifications are off in system settings"
            subtitle="Open settings to allow them"
            trailing={<Icon name="open-outline" color="link" />}
            onPress={linking.openSettings}
          />
        )}
        <SwitchRow
          icon="sunny-outline"
          title={`Daily practice, ${formatTime(dailyReminderTime)}`}
          {...createSwitchProps(isDailyReminderOn, isOn =>
            savePreferences({ isDailyReminderOn: isOn })
          )}
        />
        {isDailyReminderOn && isGranted && (
          <ListRow
            icon="time-outline"
            title="Change the time"
            onPress={() => setIsTimeSheetVisible(true)}
          />
        )}
        <SwitchRow
          icon="moon-outline"
          title="Before my period"
          subtitle={isPeriodReminderOn && isGranted ? describePeriodReminder(isPaused) : undefined}
          {...createSwitchProps(isPeriodReminderOn, isOn =>
            savePreferences({ isPeriodReminderOn: isOn })
          )}
        />
        <SwitchRow
          icon="people-outline"
          title="Event updates"
          {...createSwitchProps(wantsEventUpdates, isOn => isSaving || saveEventUpdates(isOn))}
        />
      </ListGroup>
      <TimeSheet
        isVisible={isTimeSheetVisible}
        title="Daily practice"
        value={dailyReminderTime}
        onChange={time => savePreferences({ dailyReminderTime: time })}
        onClose={() => setIsTimeSheetVisible(false)}
      />
    </>
  );
}

function describePeriodReminder(isPaused) {
  return isPaused ? 'None while tracking is paused' : 'Two days ahead, worded discreetly';
}
