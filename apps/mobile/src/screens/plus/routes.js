import { PaywallScreen } from './PaywallScreen.js';
import { PdfExportScreen } from './PdfExportScreen.js';
import { SubscriptionScreen } from './SubscriptionScreen.js';

export const plusRoutes = [
  { name: 'Paywall', component: PaywallScreen, options: { animation: 'slide_from_bottom' } },
  { name: 'PdfExport', component: PdfExportScreen },
  { name: 'Subscription', component: SubscriptionScreen },
];
