import { useState } from 'react';
import { Dialog } from '../../../components/Dialog.js';
import { FieldError } from '../../../components/FieldError.js';
import { ListRow } from '../../../components/ListRow.js';
import { countSignedUpMembers } from '../../../domain/editor/eventForm.js';
import { formatCount } from '../../../domain/labels.js';
import { useToast } from '../../../hooks/useToast.js';
import {
  useCancelEditorEventMutation,
  useLazyGetEditorRecordQuery,
} from '../../../store/editorApi.js';
import { describeSaveError } from '../form/describeSaveError.js';

function describeAudience(event) {
  const memberCount = countSignedUpMembers(event);
  if (memberCount === 0) return 'Nobody has signed up, so no one needs telling.';
  return `${formatCount(memberCount, 'member')} will be told.`;
}

export function CancelEventRow({ eventId, onCancelled }) {
  const showToast = useToast();
  const [fetchEvent] = useLazyGetEditorRecordQuery();
  const [cancelEvent, cancellation] = useCancelEditorEventMutation();
  const [eventToCancel, setEventToCancel] = useState(null);

  // Members may have registered since the form opened, so the count is read again.
  async function openDialog() {
    cancellation.reset();
    const { data, error } = await fetchEvent({ type: 'events', id: eventId });
    if (error) showToast({ message: describeSaveError(error) });
    else setEventToCancel(data);
  }

  async function confirmCancellation() {
    const { data } = await cancelEvent(eventId);
    if (!data) return;
    setEventToCancel(null);
    showToast({ message: 'Event cancelled' });
    onCancelled(data);
  }

  return (
    <>
      <ListRow
        icon="close-circle-outline"
        title="Cancel event"
        isDestructive
        trailing={null}
        onPress={openDialog}
      />
      {eventToCancel && (
        <Dialog
          isVisible
          title="Cancel this event?"
          message={`${describeAudience(eventToCancel)} This cannot be undone.`}
          confirmLabel="Yes, cancel it"
          cancelLabel="Keep the event"
          isDestructive
          isLoading={cancellation.isLoading}
          onConfirm={confirmCancellation}
          onCancel={() => setEventToCancel(null)}
        >
          <FieldError message={cancellation.error && describeSaveError(cancellation.error)} />
        </Dialog>
      )}
    </>
  );
}
