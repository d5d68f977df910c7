import { Header } from '../../../components/Header.js';
import { Screen } from '../../../components/Screen.js';
import { useGetEditorRecordQuery } from '../../../store/editorApi.js';
import { QueryPlaceholder } from '../QueryPlaceholder.js';
import { RECORD_TYPES } from '../recordTypes.js';

/** Renders `FormComponent` with the record `id` once it has loaded, or with none without an id. */
export function RecordLoader({ type, id, FormComponent }) {
  const query = useGetEditorRecordQuery({ type, id }, { skip: !id });
  if (!id || query.data) return <FormComponent initialRecord={query.data ?? null} />;
  return (
    <Screen header={<Header title={`Edit ${RECORD_TYPES[type].noun}`} />}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
