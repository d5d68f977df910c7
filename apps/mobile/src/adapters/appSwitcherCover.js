import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/**
 * The system can take its app switcher snapshot before JavaScript renders a cover, so the native
 * side hides the window too: a blur on iOS, and FLAG_SECURE (which also stops screenshots) on Android.
 */
export function createAppSwitcherCover() {
  if (Platform.OS === 'ios') {
    return {
      enable: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
      disable: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
    };
  }
  return {
    enable: () => ScreenCapture.preventScreenCaptureAsync(),
    disable: () => ScreenCapture.allowScreenCaptureAsync(),
  };
}
