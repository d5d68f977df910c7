import { useEffect } from 'react';
import { Dialog } from '../../components/Dialog.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';

/** Asks before any way of leaving a practice that has started, and pauses it meanwhile. */
export function LeaveDialog({ controller, hasStarted }) {
  const { isVisible, onConfirm, onCancel } = useUnsavedChangesGuard(hasStarted);

  useEffect(() => {
    if (isVisible) controller.pause();
  }, [controller, isVisible]);

  function resumePractice() {
    onCancel();
    controller.play();
  }

  return (
    <Dialog
      isVisible={isVisible}
      title="Leave this practice?"
      message="Any time you gave it counts. It will be here when you want it again."
      confirmLabel="Leave"
      cancelLabel="Keep going"
      onConfirm={onConfirm}
      onCancel={resumePractice}
    />
  );
}
