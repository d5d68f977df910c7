import { useDebouncedValue } from '../../../hooks/useDebouncedValue.js';
import { useCheckWordingQuery } from '../../../store/editorApi.js';

const CHECK_DELAY_MS = 400;
const MAX_CHECKED_LENGTH = 2000;

/** Has the server check `textsByField` as the editor types. Returns a message per matching field. */
export function useWordingWarnings(textsByField) {
  const entries = Object.entries(textsByField)
    .filter(([, text]) => text !== '')
    .map(([field, text]) => [field, [...text].slice(0, MAX_CHECKED_LENGTH).join('')]);
  // Serialised, because the debounce compares by identity.
  const checkedEntries = JSON.parse(useDebouncedValue(JSON.stringify(entries), CHECK_DELAY_MS));
  const isEmpty = checkedEntries.length === 0;
  const { data, isError } = useCheckWordingQuery(Object.fromEntries(checkedEntries), {
    skip: isEmpty,
  });

  // After a failed check, `data` describes older text. The server checks again on save.
  const warnings = isEmpty || isError ? [] : (data ?? []);
  const messagesByField = {};
  for (const { field, message } of warnings) {
    messagesByField[field] = [messagesByField[field], message].filter(Boolean).join(' ');
  }
  return messagesByField;
}
