import { isOfflineError } from '../../../services/apiClient.js';

const MESSAGES_BY_CODE = {
  forbidden: 'Not saved. Your account no longer has editor access.',
  event_has_registrations:
    'Members have signed up, so this cannot become a draft. You can cancel it.',
  event_cancelled: 'This event has been cancelled. You can duplicate it to run it again.',
  event_not_published: 'This event is a draft now, so there is nothing to cancel.',
};

export function describeSaveError(error) {
  if (isOfflineError(error)) return "You're offline. Nothing was lost, so try again when you can.";
  return (
    MESSAGES_BY_CODE[error.code] ?? 'That did not save. Nothing was lost, so please try again.'
  );
}
