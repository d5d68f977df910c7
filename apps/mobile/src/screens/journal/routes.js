import { JournalEditorScreen } from './editor/JournalEditorScreen.js';
import { PatternsScreen } from './PatternsScreen.js';

export const journalRoutes = [
  { name: 'JournalEditor', component: JournalEditorScreen },
  { name: 'Patterns', component: PatternsScreen },
];
