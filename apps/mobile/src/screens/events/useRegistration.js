import { useDispatch } from 'react-redux';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useSession } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';
import { isOfflineError } from '../../services/apiClient.js';
import { enablePushes } from '../../store/deviceToken.js';
import {
  useCancelRegistrationMutation,
  useRegisterForEventMutation,
} from '../../store/eventsApi.js';

const MESSAGE_BY_ERROR_CODE = {
  event_full: 'This event and its waitlist are now full.',
  event_started: 'This event has already started.',
  event_cancelled: 'This event has been cancelled.',
  not_found: 'This event is no longer listed.',
};

function describeFailure(error) {
  if (isOfflineError(error)) return "You're offline. Try again when you are connected.";
  return MESSAGE_BY_ERROR_CODE[error.code] ?? 'That did not go through. Please try again.';
}

/** `event` is what the member saw when they pressed the button. */
function describeRegistration(event, status) {
  if (status === 'registered') return 'You are registered.';
  return event.seatsLeft > 0
    ? 'The last seat was just taken, so you are on the waitlist.'
    : 'You have joined the waitlist.';
}

function describeCancellation(event) {
  return event.registrationStatus === 'waitlisted'
    ? 'You have left the waitlist.'
    : 'Your registration is cancelled.';
}

export function useRegistration(event) {
  const { haptics } = useAdapters();
  const { user } = useSession();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [sendRegistration, registration] = useRegisterForEventMutation();
  const [sendCancellation, cancellation] = useCancelRegistrationMutation();

  async function register() {
    const { data, error } = await sendRegistration(event.id);
    if (error) {
      showToast({ message: describeFailure(error) });
      return;
    }
    haptics.trigger('success');
    showToast({ message: describeRegistration(event, data.status) });
    if (user.wantsEventUpdates) dispatch(enablePushes());
  }

  async function cancel() {
    const { error } = await sendCancellation(event.id);
    showToast({ message: error ? describeFailure(error) : describeCancellation(event) });
  }

  return { register, cancel, isPending: registration.isLoading || cancellation.isLoading };
}
