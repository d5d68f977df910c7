import { IconCircle } from './IconCircle.js';
import { MoodFace } from './MoodFace.js';

/** The entry's mood, or an icon for an entry that has none or cannot be read. */
export function JournalEntryIcon({ entry, variant }) {
  if (entry.mood) return <MoodFace mood={entry.mood} />;
  const icon = entry.status === 'readable' ? 'book-outline' : 'lock-closed-outline';
  return <IconCircle icon={icon} variant={variant} />;
}
