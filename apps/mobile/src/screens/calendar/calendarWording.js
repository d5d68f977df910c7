import { CYCLE_LENGTH_RANGE } from '../../domain/constants.js';
import { formatCount, formatDayStatus } from '../../domain/labels.js';

export const DAY_STATE_LABELS = {
  logged: 'Logged',
  predicted: 'Predicted',
  fertile: 'Fertile',
  ovulation: 'Ovulation',
};

export const DAY_STATE_DESCRIPTIONS = {
  logged: 'Logged period day',
  predicted: 'Predicted period day',
  fertile: 'Estimated fertile day',
  ovulation: 'Estimated ovulation day',
};

export function describeDayStatus(status) {
  if (status.cycleDay === null) return 'No phase for this day';
  const text = formatDayStatus(status);
  return status.phase ? text : `${text} · No estimate for this cycle`;
}

/** Returns the next-start card's `icon`, `title` and `subtitle`, and the `action` of a tap. */
export function describeNextStart(forecast, { formatDayMonth }) {
  if (forecast.isPaused) {
    return {
      icon: 'pause-outline',
      title: 'Tracking is paused',
      subtitle: 'Estimates return when you resume.',
    };
  }
  if (!forecast.hasPeriods) {
    return {
      icon: 'water-outline',
      title: 'Add your last period',
      subtitle: 'Your estimates begin with one date.',
      action: 'addPeriod',
    };
  }
  if (forecast.nextStartDate < forecast.today) {
    return {
      icon: 'water-outline',
      title: 'Updates when you log',
      subtitle: forecast.isLate ? 'Your cycle may be running longer' : null,
      action: forecast.hasLateOptions ? 'showLateOptions' : null,
    };
  }
  const { startDate, endDate } = forecast.predictionInterval;
  return {
    icon: 'water-outline',
    title: `Next period around ${formatDayMonth(forecast.nextStartDate)}`,
    subtitle: `Likely between ${formatDayMonth(startDate)} and ${formatDayMonth(endDate)}`,
  };
}

/** Returns the cycle length in use as a `summary`, and an `explanation` of where it comes from. */
export function describeAverage({ averageCycleLength, countedCycles }) {
  const range = `${CYCLE_LENGTH_RANGE.min} to ${CYCLE_LENGTH_RANGE.max} days`;
  if (countedCycles.length === 0) {
    return {
      summary: `${averageCycleLength} days, your setting`,
      explanation: `Your setting is in use until you complete a cycle of ${range}.`,
    };
  }
  const cycles = countedCycles.length === 1 ? 'cycle' : formatCount(countedCycles.length, 'cycle');
  return {
    summary: `${averageCycleLength} days on average`,
    explanation: `From your last ${cycles} of ${range}.`,
  };
}

export const CYCLE_STATUS_LABELS = {
  current: 'Not counted yet: still in progress',
  counted: 'Counted in your average',
  older: 'Not counted: newer cycles are used',
  belowRange: `Not counted: under ${CYCLE_LENGTH_RANGE.min} days`,
  aboveRange: `Not counted: over ${CYCLE_LENGTH_RANGE.max} days`,
};
