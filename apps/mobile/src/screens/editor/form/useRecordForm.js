import { useState } from 'react';
import { set, useForm } from 'react-hook-form';
import { useToast } from '../../../hooks/useToast.js';
import {
  useLazyGetEditorRecordQuery,
  useSaveEditorRecordMutation,
} from '../../../store/editorApi.js';
import { describeSaveError } from './describeSaveError.js';
import { useWordingWarnings } from './useWordingWarnings.js';

const INVALID_FIELDS_MESSAGE = 'Not saved yet. See the marked fields.';

/**
 * @typedef {object} FormDefinition The pure rules of one record type; see domain/editor.
 * @property {string} type A key of RECORD_TYPES.
 * @property {boolean} isWordingEnforced Whether a blocked term prevents publishing.
 * @property {(record: object) => object} toValues Fills in defaults for missing fields.
 * @property {(values: object) => object} toCopyValues
 * @property {(values: object, storedRecord: object | null) => object} toBody
 * @property {(values: object) => Record<string, string>} getCheckedTexts
 * @property {(values: object, storedRecord: object | null) => Record<string, string | undefined>}
 *   validate Messages by path.
 */

function createResolver(validate) {
  return (values, { storedRecord }) => {
    const errors = {};
    for (const [path, message] of Object.entries(validate(values, storedRecord))) {
      if (message) set(errors, path, { type: 'validate', message });
    }
    return { values, errors };
  };
}

function describeSuccess(previousStatus, status) {
  if (status === 'published')
    return previousStatus === 'published' ? 'Changes saved' : 'Published for members';
  return previousStatus === 'published' ? 'Unpublished and kept as a draft' : 'Draft saved';
}

/**
 * The state and actions of one record's form.
 *
 * @param {object} options
 * @param {FormDefinition} options.definition
 * @param {object | null} options.initialRecord Null for a new record.
 * @param {object} [options.defaults] Field values of a new record.
 * @param {(storedRecord: object, body: object) => Promise<boolean>} [options.confirmUpdate]
 */
export function useRecordForm({ definition, initialRecord, defaults = {}, confirmUpdate }) {
  const { type, toValues, toCopyValues, toBody, getCheckedTexts, validate } = definition;
  const showToast = useToast();
  const [saveRecord] = useSaveEditorRecordMutation();
  const [fetchRecord] = useLazyGetEditorRecordQuery();
  // The version that the values are based on. A background refetch must not advance it.
  const [record, setRecord] = useState(initialRecord);
  const [isUnsavedCopy, setIsUnsavedCopy] = useState(false);
  const [pendingStatus, setPendingStatus] = useState(null);
  const [conflict, setConflict] = useState(null);
  const [saveError, setSaveError] = useState(null);

  const form = useForm({
    defaultValues: toValues(initialRecord ?? defaults),
    resolver: createResolver(validate),
    context: { storedRecord: record },
  });
  const values = form.watch();
  const warnings = useWordingWarnings(getCheckedTexts(values));
  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;

  async function writeRecord(submittedValues, status, storedRecord) {
    const body = { ...toBody(submittedValues, storedRecord), status };
    if (storedRecord && confirmUpdate && !(await confirmUpdate(storedRecord, body))) return;
    const id = storedRecord?.id;
    const { data, error } = await saveRecord({
      type,
      id,
      body: { ...body, version: storedRecord?.version },
    });
    if (error?.code === 'version_conflict') {
      setConflict({ status, latestRecord: await fetchRecord({ type, id }).unwrap() });
      return;
    }
    if (error) throw error;

    setRecord(data);
    setIsUnsavedCopy(false);
    // Text that was typed during the request stays, and counts as unsaved.
    form.reset(submittedValues, { keepValues: true });
    showToast({ message: describeSuccess(storedRecord?.status, status) });
  }

  function showSaveError(error) {
    const fieldErrors = Object.entries(error.fields ?? {});
    fieldErrors.forEach(([path, message]) => form.setError(path, { type: 'server', message }));
    if (fieldErrors.length === 0) setSaveError(describeSaveError(error));
  }

  async function save(status, storedRecord = record) {
    setConflict(null);
    setSaveError(null);
    setPendingStatus(status);
    await form.handleSubmit(submittedValues =>
      writeRecord(submittedValues, status, storedRecord).catch(showSaveError)
    )();
    setPendingStatus(null);
  }

  function loadRecord(nextRecord) {
    setConflict(null);
    setSaveError(null);
    setRecord(nextRecord);
    form.reset(toValues(nextRecord));
  }

  function duplicate() {
    setSaveError(null);
    setRecord(null);
    setIsUnsavedCopy(true);
    form.reset(toCopyValues(form.getValues()));
    showToast({ message: 'You are now editing a copy' });
  }

  return {
    definition,
    form,
    values,
    warnings,
    record,
    conflict,
    pendingStatus,
    errorMessage: saveError ?? (hasFieldErrors ? INVALID_FIELDS_MESSAGE : null),
    hasUnsavedChanges: form.formState.isDirty || isUnsavedCopy,
    isPublishBlocked: definition.isWordingEnforced && Object.keys(warnings).length > 0,
    save,
    loadRecord,
    duplicate,
    dismissConflict: () => setConflict(null),
  };
}
