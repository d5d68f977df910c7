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
    if (data.status === 'waitlisted' && event.seatsLeft > 0) {
      showToast({ message: 'The last seat was just taken, so you are on the waitlist.' });
    }
    if (user.wantsEventUpdates) dispatch(enablePushes());
  }

  async function cancel() {
    const { error } = await sendCancellation(event.id);
    if (error) showToast({ message: describeFailure(error) });
    else if (event.registrationStatus === 'waitlisted')
      showToast({ message: 'You have left the waitlist.' });
    else showToast({ message: 'Your registration is cancelled.' });
  }

  return { register, cancel, isPending: registration.isLoading || cancellation.isLoading };
}
