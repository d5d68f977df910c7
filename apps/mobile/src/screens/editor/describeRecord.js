import { ENERGY_LABELS, PHASE_LABELS } from '../../domain/labels.js';
import { formatPracticeDetails } from '../../domain/practiceLabels.js';
import { toZonedTime } from '../../domain/zonedTime.js';

function describePractice(practice) {
  return {
    title: practice.title,
    details: formatPracticeDetails(practice),
    remark: practice.isPremium ? 'Plus' : null,
  };
}

function describeHint({ text, phase, energy }) {
  const energyLabel = energy ? ENERGY_LABELS[energy] : 'Any';
  return { title: text, details: `${PHASE_LABELS[phase]} · ${energyLabel} energy` };
}

function describePrompt({ text, phase }) {
  return { title: text, details: PHASE_LABELS[phase] };
}

function describeEvent(event, { formatFullDate, formatTime }) {
  const { date, time } = toZonedTime(event.startsAt, event.timeZone);
  return {
    title: event.title,
    details: `${formatFullDate(date)}, ${formatTime(time)} · ${event.city}`,
    remark:
      event.status === 'published'
        ? `${event.registeredCount} of ${event.capacity} registered`
        : null,
  };
}

const DESCRIBERS = {
  practices: describePractice,
  hints: describeHint,
  prompts: describePrompt,
  events: describeEvent,
};

/** @returns {{ title: string, details: string, remark?: string | null }} */
export function describeRecord(type, record, formatters) {
  return DESCRIBERS[type](record, formatters);
}
