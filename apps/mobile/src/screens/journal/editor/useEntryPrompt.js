import { useSelector } from 'react-redux';
import { getDayStatus } from '../../../domain/cycleForecast.js';
import { pickByDate } from '../../../domain/dailyPick.js';
import { selectPrompts } from '../../../store/catalogueSlice.js';
import { selectHasCapability } from '../../../store/entitlementSlice.js';
import { selectForecast } from '../../../store/memberSelectors.js';

const toPromptFields = prompt => (prompt ? { promptId: prompt.id, promptText: prompt.text } : null);

/**
 * The prompt to show for an entry, and the one after it, each as `{ promptId, promptText }` or null.
 * An entry's own prompt is part of its content, so it still shows when prompts are locked.
 */
export function useEntryPrompt({ entryDate, promptId, promptText }) {
  const isUnlocked = useSelector(state => selectHasCapability(state, 'prompts'));
  const allPrompts = useSelector(selectPrompts);
  const { phase } = getDayStatus(useSelector(selectForecast), entryDate);
  const prompts = isUnlocked ? allPrompts.filter(item => !phase || item.phase === phase) : [];

  const current = promptText
    ? { promptId, promptText }
    : toPromptFields(pickByDate(prompts, entryDate));
  const currentIndex = prompts.findIndex(item => item.id === current?.promptId);
  const nextPrompt = prompts[(currentIndex + 1) % prompts.length];
  const next = nextPrompt?.id === current?.promptId ? null : toPromptFields(nextPrompt);

  return { isUnlocked, hasPhase: phase !== null, current, next };
}
