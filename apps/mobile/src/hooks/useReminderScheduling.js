import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { planReminders } from '../domain/reminders.js';
import { replaceReminders } from '../services/reminderScheduler.js';
import { selectTimeZone } from '../store/deviceSlice.js';
import { selectForecast } from '../store/memberSelectors.js';
import { selectPreferences } from '../store/preferencesSlice.js';
import { useAdapters } from './useAdapters.js';

/** Keeps the phone's reminders in step with the forecast, settings, time zone and permission. */
export function useReminderScheduling() {
  const { appState, clock, crashReporter, notifications } = useAdapters();
  const preferences = useSelector(selectPreferences);
  const nextStartDate = useSelector(state => selectForecast(state).nextStartDate);
  const timeZone = useSelector(selectTimeZone);

  useEffect(() => {
    function updateReminders() {
      const reminders = planReminders({ preferences, nextStartDate, timeZone, nowMs: clock.now() });
      replaceReminders(notifications, reminders).catch(crashReporter.captureError);
    }

    updateReminders();
    // The permission may have changed in system settings.
    return appState.subscribe(state => state === 'active' && updateReminders());
  }, [appState, clock, crashReporter, notifications, preferences, nextStartDate, timeZone]);
}
