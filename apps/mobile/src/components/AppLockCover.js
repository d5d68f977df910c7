import { Fragment, useEffect } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';

// iOS presents modal screens above the root view, so the cover needs the window itself.
const TopLayer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

export function AppLockCover({ isLocked, onUnlock }) {
  useEffect(() => {
    if (!isLocked) return undefined;
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked]);

  return (
    <TopLayer>
      <View style={StyleSheet.absoluteFill}>
        <Screen>
          {isLocked ? (
            <EmptyState
              title="Ritu is locked"
              message="Unlock with your face, fingerprint or passcode."
              action={{ label: 'Unlock', icon: 'lock-open-outline', onPress: onUnlock }}
            />
          ) : (
            <EmptyState title="Ritu" />
          )}
        </Screen>
      </View>
    </TopLayer>
  );
}
