import { CoverageScreen } from './CoverageScreen.js';
import { EditorConsoleScreen } from './EditorConsoleScreen.js';
import { EventScreen } from './event/EventScreen.js';
import { RegistrationsScreen } from './event/RegistrationsScreen.js';
import { HintScreen } from './HintScreen.js';
import { PracticeScreen } from './practice/PracticeScreen.js';
import { PromptScreen } from './PromptScreen.js';

export const editorRoutes = [
  { name: 'EditorConsole', component: EditorConsoleScreen },
  { name: 'EditorCoverage', component: CoverageScreen },
  { name: 'EditorPractice', component: PracticeScreen },
  { name: 'EditorHint', component: HintScreen },
  { name: 'EditorPrompt', component: PromptScreen },
  { name: 'EditorEvent', component: EventScreen },
  { name: 'EditorRegistrations', component: RegistrationsScreen },
];
