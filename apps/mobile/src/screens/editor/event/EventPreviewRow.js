import { useState } from 'react';
import { EventSummary } from '../../../components/EventSummary.js';
import { ListGroup } from '../../../components/ListGroup.js';
import { ListRow } from '../../../components/ListRow.js';
import { Sheet } from '../../../components/Sheet.js';

/** `event` is null while the form is incomplete. A sheet keeps a second map from loading early. */
export function EventPreviewRow({ event }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <ListGroup footnote={event ? null : 'Fill in every field to see the event as members will.'}>
        <ListRow
          icon="eye-outline"
          title="Preview"
          isDisabled={!event}
          onPress={() => setIsVisible(true)}
        />
      </ListGroup>
      <Sheet isVisible={isVisible} title="Preview" onClose={() => setIsVisible(false)}>
        <EventSummary event={event} />
      </Sheet>
    </>
  );
}
