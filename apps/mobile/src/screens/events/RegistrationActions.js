import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { Text } from '../../components/Text.js';
import { useRegistration } from './useRegistration.js';

const JOIN_LABELS = { open: 'Register', waitlistOpen: 'Join waitlist' };

const LEAVE_TEXTS = {
  registered: {
    buttonLabel: 'Cancel registration',
    title: 'Give up your seat?',
    message: 'If someone is waiting, it goes to them straight away.',
    confirmLabel: 'Give up my seat',
    cancelLabel: 'Keep my seat',
  },
  waitlisted: {
    buttonLabel: 'Leave waitlist',
    title: 'Leave the waitlist?',
    message: 'If you join again, you start from the back.',
    confirmLabel: 'Leave',
    cancelLabel: 'Keep my place',
  },
};

export function hasRegistrationAction(state) {
  return state in JOIN_LABELS || state in LEAVE_TEXTS;
}

/** The footer of an event whose `state` passes `hasRegistrationAction`. */
export function RegistrationActions({ event, state }) {
  const { register, cancel, isPending } = useRegistration(event);
  // A promotion while the dialog is open closes it, so that "Leave" cannot give up a seat.
  const [stateToConfirm, setStateToConfirm] = useState(null);

  if (state in JOIN_LABELS) {
    return (
      <>
        <Text variant="caption" color="textMuted" align="center">
          The organiser will see your e-mail address.
        </Text>
        <Button label={JOIN_LABELS[state]} isLoading={isPending} onPress={register} />
      </>
    );
  }

  const { buttonLabel, ...dialogTexts } = LEAVE_TEXTS[state];
  return (
    <>
      <Button
        label={buttonLabel}
        variant="outline"
        isLoading={isPending}
        onPress={() => setStateToConfirm(state)}
      />
      <Dialog
        {...dialogTexts}
        isVisible={stateToConfirm === state}
        onConfirm={() => {
          setStateToConfirm(null);
          cancel();
        }}
        onCancel={() => setStateToConfirm(null)}
      />
    </>
  );
}
