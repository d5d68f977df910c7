import { calendarRoutes } from '../screens/calendar/routes.js';
import { dataTransferRoutes } from '../screens/dataTransfer/routes.js';
import { editorRoutes } from '../screens/editor/routes.js';
import { eventRoutes } from '../screens/events/routes.js';
import { journalRoutes } from '../screens/journal/routes.js';
import { legalRoutes } from '../screens/legal/routes.js';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen.js';
import { playerRoutes } from '../screens/player/routes.js';
import { plusRoutes } from '../screens/plus/routes.js';
import { profileRoutes } from '../screens/profile/routes.js';
import { TabNavigator } from './TabNavigator.js';

const featureRoutes = [
  ...calendarRoutes,
  ...dataTransferRoutes,
  ...editorRoutes,
  ...eventRoutes,
  ...journalRoutes,
  ...legalRoutes,
  ...playerRoutes,
  ...plusRoutes,
  ...profileRoutes,
];

export const MEMBER_ROUTES = [{ name: 'Tabs', component: TabNavigator }, ...featureRoutes];

export const ONBOARDING_ROUTES = [
  { name: 'Onboarding', component: OnboardingScreen },
  ...featureRoutes.filter(route => route.name === 'Import'),
];
