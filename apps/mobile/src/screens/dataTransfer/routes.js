import { DataTransferScreen } from './DataTransferScreen.js';
import { ImportScreen } from './ImportScreen.js';

export const dataTransferRoutes = [
  { name: 'DataTransfer', component: DataTransferScreen },
  { name: 'Import', component: ImportScreen },
];
