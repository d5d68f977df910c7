import { PlayerScreen } from './PlayerScreen.js';

export const playerRoutes = [
  { name: 'Player', component: PlayerScreen, options: { animation: 'slide_from_bottom' } },
];
