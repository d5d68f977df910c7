import { Appearance } from 'react-native';

export function createAppearance() {
  return {
    /** Makes the system's own pickers and prompts 'light' or 'dark', or follow the 'system'. */
    setScheme: scheme => Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  };
}
