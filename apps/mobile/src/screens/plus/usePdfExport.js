import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useFirstWeekday } from '../../hooks/useFirstWeekday.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useJournalRepository } from '../../hooks/useJournalRepository.js';
import { exportPdf } from '../../services/pdf/exportPdf.js';
import { selectForecast } from '../../store/memberSelectors.js';

/** `progress` is null unless an export is running. Leaving the screen cancels it. */
export function usePdfExport() {
  const adapters = useAdapters();
  const journalRepository = useJournalRepository();
  const formatters = useFormatters();
  const firstWeekday = useFirstWeekday();
  const forecast = useSelector(selectForecast);
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState(null);
  const [result, setResult] = useState(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startExport({ range, includesPhotos }) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setResult(null);
    const nextResult = await exportPdf(
      { adapters, journalRepository },
      {
        range,
        includesPhotos,
        forecast,
        formatters,
        firstWeekday,
        signal,
        onProgress: nextProgress => !signal.aborted && setProgress(nextProgress),
      }
    ).catch(error => {
      adapters.crashReporter.captureError(error);
      return { status: 'failed' };
    });
    if (signal.aborted) return;
    setProgress(null);
    setResult(nextResult);
  }

  /** Takes effect at once; a native print that is under way ends unseen and is deleted. */
  function cancelExport() {
    controllerRef.current.abort();
    setProgress(null);
  }

  return { progress, result, startExport, cancelExport, clearResult: () => setResult(null) };
}
