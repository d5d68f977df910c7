import { registerRootComponent } from 'expo';
import { createDeviceAdapters } from './src/adapters/index.js';
import { App } from './src/App.js';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const adapters = createDeviceAdapters({ apiUrl, sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN });

registerRootComponent(() => <App adapters={adapters} />);
