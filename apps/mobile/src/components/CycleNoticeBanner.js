import { useDispatch, useSelector } from 'react-redux';
import { useFormatters } from '../hooks/useFormatters.js';
import { cycleNoticesChanged } from '../store/cycleNoticeSlice.js';
import {
  joinEarlyStart,
  resumeTracking,
  selectEarlyStart,
  selectIsResumeOffered,
  undoPeriodChanges,
} from '../store/periodLogging.js';
import { Banner } from './Banner.js';

/** The early-start notice, or else the offer to resume tracking, or nothing. */
export function CycleNoticeBanner({ isOnSheet, style }) {
  const dispatch = useDispatch();
  const { formatDayMonth } = useFormatters();
  const earlyStart = useSelector(selectEarlyStart);
  const isResumeOffered = useSelector(selectIsResumeOffered);

  // A sheet has its own Dismiss, and the notice is still there on the screen behind it.
  function createDismissHandler(changes) {
    return isOnSheet ? undefined : () => dispatch(cycleNoticesChanged(changes));
  }

  if (earlyStart) {
    const actions = [
      { label: 'Undo', onPress: () => dispatch(undoPeriodChanges(earlyStart.undoChanges)) },
    ];
    if (earlyStart.gapDates.length > 0) {
      actions.push({ label: 'Same period', onPress: () => dispatch(joinEarlyStart(earlyStart)) });
    }
    return (
      <Banner
        icon="sync-outline"
        title={`A new cycle began on ${formatDayMonth(earlyStart.startDate)}`}
        actions={actions}
        isInset={isOnSheet}
        style={style}
        onDismiss={createDismissHandler({ earlyStart: null })}
      />
    );
  }

  if (isResumeOffered) {
    return (
      <Banner
        icon="play-circle-outline"
        title="Would you like your estimates back?"
        actions={[{ label: 'Resume tracking', onPress: () => dispatch(resumeTracking()) }]}
        isInset={isOnSheet}
        style={style}
        onDismiss={createDismissHandler({ isResumeOffered: false })}
      />
    );
  }
  return null;
}
