import { CreditsScreen } from './CreditsScreen.js';
import { PrivacyPolicyScreen, TermsScreen } from './LegalDocumentScreen.js';
import { PrivacyScreen } from './PrivacyScreen.js';

/** These screens need no store, so they also open while signed out. */
export const legalRoutes = [
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'PrivacyPolicy', component: PrivacyPolicyScreen },
  { name: 'Terms', component: TermsScreen },
  { name: 'Credits', component: CreditsScreen },
];
