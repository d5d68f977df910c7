import { CycleHistoryScreen } from './CycleHistoryScreen.js';
import { EditPeriodDatesScreen } from './EditPeriodDatesScreen.js';

export const calendarRoutes = [
  { name: 'CycleHistory', component: CycleHistoryScreen },
  {
    name: 'EditPeriodDates',
    component: EditPeriodDatesScreen,
    options: { animation: 'slide_from_bottom' },
  },
];
