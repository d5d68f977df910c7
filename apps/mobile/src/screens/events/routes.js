import { EventDetailScreen } from './EventDetailScreen.js';

export const eventRoutes = [{ name: 'EventDetail', component: EventDetailScreen }];
