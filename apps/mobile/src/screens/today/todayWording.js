import { formatDayStatus } from '../../domain/labels.js';

const SEASONS = {
  menstrual: 'Your inner winter',
  follicular: 'Your inner spring',
  ovulatory: 'Your inner summer',
  luteal: 'Your inner autumn',
};

export function getGreeting(hour) {
  if (hour >= 5 && hour < 12) return 'Good morning';
  if (hour >= 12 && hour < 18) return 'Good afternoon';
  return 'Good evening';
}

function getCycleSubtitle(forecast, phase) {
  if (forecast.isLate) return 'Your cycle may be running longer';
  if (forecast.isDue) return 'Your period may start today';
  return SEASONS[phase] ?? 'No estimate for this cycle';
}

/** Returns the `title` and `subtitle` above Today's landscape, and the `action` that a tap offers. */
export function getCycleHeadline(forecast, todayStatus) {
  if (forecast.isPaused) {
    return { title: 'At your own pace', subtitle: 'Tracking is paused', action: null };
  }
  if (todayStatus.cycleDay === null) {
    return { title: 'Begin where you are', subtitle: 'Add your last period', action: 'addPeriod' };
  }
  return {
    title: formatDayStatus(todayStatus),
    subtitle: getCycleSubtitle(forecast, todayStatus.phase),
    action: forecast.hasLateOptions ? 'showLateOptions' : null,
  };
}
