import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectPreferences } from '../store/preferencesSlice.js';
import { useAdapters } from './useAdapters.js';
import { useTheme } from './useTheme.js';

/** Returns the scheme that the member chose, and applies it to native views while mounted. */
export function useMemberScheme() {
  const { appearance } = useAdapters();
  const { scheme: systemScheme } = useTheme();
  const chosenScheme = useSelector(state => selectPreferences(state).appearance);

  useEffect(() => {
    appearance.setScheme(chosenScheme);
    return () => appearance.setScheme('system');
  }, [appearance, chosenScheme]);

  return chosenScheme === 'system' ? systemScheme : chosenScheme;
}
