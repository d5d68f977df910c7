import { DeleteAccountScreen } from './DeleteAccountScreen.js';
import { ProfileScreen } from './ProfileScreen.js';

export const profileRoutes = [
  { name: 'Profile', component: ProfileScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
