import { useState } from 'react';
import { formatCoveragePair, listEmptiedEntries } from '../../../domain/editor/coverage.js';
import { useLazyGetCoverageQuery } from '../../../store/editorApi.js';

/**
 * Asks before a save leaves a phase and energy without a free practice.
 * Returns `confirmUpdate` for useRecordForm and the props of the Dialog that asks.
 */
export function useCoverageGuard() {
  const [fetchCoverage] = useLazyGetCoverageQuery();
  const [question, setQuestion] = useState(null);

  async function confirmUpdate(storedPractice, nextPractice) {
    const coverage = await fetchCoverage().unwrap();
    const entries = listEmptiedEntries({ coverage, storedPractice, nextPractice });
    if (entries.length === 0) return true;
    return new Promise(resolve => setQuestion({ entries, status: nextPractice.status, resolve }));
  }

  function answerQuestion(isConfirmed) {
    question.resolve(isConfirmed);
    setQuestion(null);
  }

  const pairs = question?.entries.map(formatCoveragePair).join('\n');
  return {
    confirmUpdate,
    dialogProps: {
      isVisible: question !== null,
      title: 'This leaves a gap',
      message: `No free practice would fit:\n${pairs}`,
      confirmLabel: question?.status === 'draft' ? 'Unpublish anyway' : 'Save anyway',
      cancelLabel: 'Keep it as it is',
      onConfirm: () => answerQuestion(true),
      onCancel: () => answerQuestion(false),
    },
  };
}
