import { CodeScreen } from './CodeScreen.js';
import { WelcomeScreen } from './WelcomeScreen.js';

export const authRoutes = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'Code', component: CodeScreen },
];
