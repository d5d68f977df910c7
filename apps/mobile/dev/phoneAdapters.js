import Constants from 'expo-constants';
import { createDeviceAdapters } from '../src/adapters/index.js';
import { createVendorFakes } from './vendorFakes.js';

/** The API runs on the computer that serves the bundle. */
export function createDevAdapters({ apiPort }) {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  const apiUrl = `http://${hostname}:${apiPort}`;
  return { ...createDeviceAdapters({ apiUrl }), ...createVendorFakes() };
}
