import { useCallback, useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectPreferences } from '../store/preferencesSlice.js';
import { useAdapters } from './useAdapters.js';

/** Locks at launch and on leaving the app, and prompts once on each return. */
export function useAppLock() {
  const { appState, appSwitcherCover, crashReporter, localAuthentication } = useAdapters();
  const isEnabled = useSelector(state => selectPreferences(state).isAppLockOn);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isInactive, setIsInactive] = useState(false);
  const isPromptDueRef = useRef(isEnabled);
  const isPromptingRef = useRef(false);

  const unlock = useCallback(async () => {
    if (isPromptingRef.current) return;
    isPromptingRef.current = true;
    try {
      // Removing the phone's passcode takes that passcode, and must not shut the member out.
      const isAvailable = await localAuthentication.isAvailable();
      if (!isAvailable || (await localAuthentication.authenticate('Unlock Ritu'))) {
        setIsLocked(false);
      }
    } catch (error) {
      crashReporter.captureError(error);
    } finally {
      isPromptingRef.current = false;
    }
  }, [crashReporter, localAuthentication]);

  useEffect(() => {
    if (!isEnabled) return undefined;

    function promptIfDue() {
      if (!isPromptDueRef.current) return;
      isPromptDueRef.current = false;
      unlock();
    }

    if (appState.getState() === 'active') promptIfDue();
    return appState.subscribe(state => {
      setIsInactive(state !== 'active');
      if (state === 'active') promptIfDue();
      // Android's passcode prompt itself sends the app to the background.
      if (state === 'background' && !isPromptingRef.current) {
        isPromptDueRef.current = true;
        setIsLocked(true);
      }
    });
  }, [appState, isEnabled, unlock]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    appSwitcherCover.enable().catch(crashReporter.captureError);
    return () => {
      appSwitcherCover.disable().catch(crashReporter.captureError);
    };
  }, [appSwitcherCover, crashReporter, isEnabled]);

  return { isLocked, isCovered: isEnabled && (isLocked || isInactive), unlock };
}
