import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { EventSummary } from '../../../components/EventSummary.js';
import { eventForm, toPreviewEvent } from '../../../domain/editor/eventForm.js';
import { selectTimeZone } from '../../../store/deviceSlice.js';
import { RecordFormLayout } from '../form/RecordFormLayout.js';
import { RecordLoader } from '../form/RecordLoader.js';
import { useRecordForm } from '../form/useRecordForm.js';
import { CancelEventRow } from './CancelEventRow.js';
import { EventFields } from './EventFields.js';
import { EventPreviewRow } from './EventPreviewRow.js';
import { RegistrationsLink } from './RegistrationsLink.js';

export function EventScreen({ route }) {
  return <RecordLoader type="events" id={route.params?.id} FormComponent={EventForm} />;
}

function EventForm({ initialRecord }) {
  const defaults = { timeZone: useSelector(selectTimeZone), durationMin: 60 };
  const recordForm = useRecordForm({ definition: eventForm, initialRecord, defaults });
  const { record, values, warnings, loadRecord } = recordForm;
  const status = record?.status ?? 'draft';
  const cancelRow = status === 'published' && (
    <CancelEventRow eventId={record.id} onCancelled={loadRecord} />
  );

  return (
    <RecordFormLayout recordForm={recordForm} actionRows={cancelRow}>
      {status !== 'draft' && <RegistrationsLink event={record} />}
      {status === 'cancelled' ? (
        <>
          <Banner message="A cancelled event cannot be changed. Duplicate it to run it on another day." />
          <EventSummary event={record} />
        </>
      ) : (
        <>
          <EventFields values={values} warnings={warnings} />
          <EventPreviewRow event={toPreviewEvent(values, record)} />
        </>
      )}
    </RecordFormLayout>
  );
}
