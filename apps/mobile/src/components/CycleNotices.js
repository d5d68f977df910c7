import { useIsFocused } from '@react-navigation/native';
import { CycleNoticeBanner } from './CycleNoticeBanner.js';

/** A tab's CycleNoticeBanner. Tabs stay mounted, so only the focused one may announce it. */
export function CycleNotices({ style }) {
  return useIsFocused() ? <CycleNoticeBanner style={style} /> : null;
}
