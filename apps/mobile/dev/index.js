import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../src/App.js';

// Each file imports packages that fail to load on the other's platform.
const { createDevAdapters } =
  Platform.OS === 'web' ? require('./previewAdapters.js') : require('./phoneAdapters.js');

const adapters = createDevAdapters({ apiPort: process.env.EXPO_PUBLIC_DEV_API_PORT ?? '4000' });

registerRootComponent(() => <App adapters={adapters} />);
