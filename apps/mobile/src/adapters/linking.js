import { Linking } from 'react-native';

export function createLinking() {
  return {
    openUrl: url => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
  };
}
