import { useCallback, useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectPreferences } from '../store/preferencesSlice.js';
import { useAdapters } from './useAdapters.js';

// A member can leave Ritu from a picker or the share sheet without the state becoming 'background'.
export const MAX_INACTIVE_MS = 60_000;

/** Locks at launch, in the background and after MAX_INACTIVE_MS, and prompts once on each return. */
export function useAppLock() {
  const { appState, appSwitcherCover, clock, crashReporter, localAuthentication } = useAdapters();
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
    let inactiveSinceMs = null;

    function lockApp() {
      isPromptDueRef.current = true;
      setIsLocked(true);
    }

    function promptIfDue() {
      if (!isPromptDueRef.current) return;
      isPromptDueRef.current = false;
      unlock();
    }

    function handleReturn() {
      if (inactiveSinceMs !== null && clock.now() - inactiveSinceMs > MAX_INACTIVE_MS) lockApp();
      inactiveSinceMs = null;
      promptIfDue();
    }

    function handleLeave(state) {
      // The unlock prompt itself takes the app out of the foreground.
      if (isPromptingRef.current) return;
      inactiveSinceMs ??= clock.now();
      if (state === 'background') lockApp();
    }

    if (appState.getState() === 'active') promptIfDue();
    return appState.subscribe(state => {
      setIsInactive(state !== 'active');
      if (state === 'active') handleReturn();
      else handleLeave(state);
    });
  }, [appState, clock, isEnabled, unlock]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    appSwitcherCover.enable().catch(crashReporter.captureError);
    return () => {
      appSwitcherCover.disable().catch(crashReporter.captureError);
    };
  }, [appSwitcherCover, crashReporter, isEnabled]);

  return { isLocked, isCovered: isEnabled && (isLocked || isInactive), unlock };
}
