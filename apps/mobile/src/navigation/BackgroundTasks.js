import { useDeviceEvents } from '../hooks/useDeviceEvents.js';
import { useEventPushes } from '../hooks/useEventPushes.js';
import { usePurchaseRecovery } from '../hooks/usePurchaseRecovery.js';
import { useReminderScheduling } from '../hooks/useReminderScheduling.js';
import { useSaveFailureToasts } from '../hooks/useSaveFailureToasts.js';

/** Work that runs for as long as a member is signed in, whichever screen is open. */
export function BackgroundTasks() {
  useDeviceEvents();
  useEventPushes();
  usePurchaseRecovery();
  useReminderScheduling();
  useSaveFailureToasts();
  return null;
}
