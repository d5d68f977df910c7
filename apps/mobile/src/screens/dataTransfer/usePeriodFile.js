import { useState } from 'react';
import { useSelector } from 'react-redux';
import { PeriodImportError } from '../../domain/periodImport/PeriodImportError.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { pickPeriodFile } from '../../services/periodFilePicker.js';
import { selectToday } from '../../store/deviceSlice.js';

const EMPTY_RESULT = { file: null, errorMessage: null };
const FALLBACK_ERROR_MESSAGE =
  'The file could not be opened. Save it to this phone, then try again.';

/** Holds the chosen `file` until it is imported, or the `errorMessage` that says why it cannot be. */
export function usePeriodFile() {
  const adapters = useAdapters();
  const today = useSelector(selectToday);
  const [isReading, setIsReading] = useState(false);
  const [result, setResult] = useState(EMPTY_RESULT);

  async function chooseFile() {
    setIsReading(true);
    try {
      const file = await pickPeriodFile(adapters, { today });
      if (file) setResult({ file, errorMessage: null });
    } catch (error) {
      const isKnownCause = error instanceof PeriodImportError;
      setResult({
        file: null,
        errorMessage: isKnownCause ? error.message : FALLBACK_ERROR_MESSAGE,
      });
    } finally {
      setIsReading(false);
    }
  }

  return { ...result, isReading, chooseFile, clearFile: () => setResult(EMPTY_RESULT) };
}
