import { PHASES } from './constants.js';
import { getDayStatus } from './cycleForecast.js';
import { listCycles } from './cycleHistory.js';
import { getMoodLabel } from './moods.js';

export const MIN_PHASE_ENTRY_COUNT = 5;

const PATTERN_CYCLE_COUNT = 6;
const MIN_OCCURRENCE_COUNT = 2;
const MIN_GOOD_MOOD = 4;
const MAX_TAG_COUNT = 3;
const MAX_TIED_MOOD_COUNT = 2;
const MAX_PRACTICE_COUNT = 2;

/**
 * @typedef {object} PhasePattern
 * @property {string} phase
 * @property {number} missingEntryCount While it is above zero, the lists below are empty.
 * @property {string[]} tags Most frequent first.
 * @property {number[]} moods The most frequent mood, or two that tie.
 * @property {string[]} practiceTitles Highest mean mood first.
 */

/** The dates of the last six cycles, the current one included; null when no period is logged. */
export function getPatternRange(forecast) {
  const oldestCycle = listCycles(forecast).slice(0, PATTERN_CYCLE_COUNT).at(-1);
  return oldestCycle ? { startDate: oldestCycle.startDate, endDate: forecast.today } : null;
}

function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

function rankRepeatedValues(values) {
  return [...groupBy(values, value => value)]
    .map(([value, occurrences]) => ({ value, count: occurrences.length }))
    .filter(({ count }) => count >= MIN_OCCURRENCE_COUNT)
    .sort((first, second) => second.count - first.count);
}

function findFrequentTags(entries) {
  const ranking = rankRepeatedValues(entries.flatMap(entry => entry.tags));
  return ranking.slice(0, MAX_TAG_COUNT).map(({ value }) => value);
}

function findFrequentMoods(entries) {
  const ranking = rankRepeatedValues(entries.map(entry => entry.mood).filter(Boolean));
  const moods = ranking.filter(({ count }) => count === ranking[0].count).map(({ value }) => value);
  return moods.length <= MAX_TIED_MOOD_COUNT ? moods.sort() : [];
}

function findBestPracticeTitles(entries, practices) {
  const ratedEntries = entries.filter(entry => entry.practiceId && entry.mood);
  return [...groupBy(ratedEntries, entry => entry.practiceId)]
    .map(([practiceId, group]) => ({
      title: practices.find(practice => practice.id === practiceId)?.title,
      meanMood: group.reduce((sum, entry) => sum + entry.mood, 0) / group.length,
      count: group.length,
    }))
    .filter(({ title, meanMood }) => title && meanMood >= MIN_GOOD_MOOD)
    .sort((first, second) => second.meanMood - first.meanMood || second.count - first.count)
    .slice(0, MAX_PRACTICE_COUNT)
    .map(({ title }) => title);
}

/** @returns {PhasePattern[]} One for each phase, in cycle order. */
export function findPhasePatterns({ entries, forecast, practices }) {
  const entriesByPhase = groupBy(
    entries.filter(entry => entry.status === 'readable'),
    entry => getDayStatus(forecast, entry.entryDate).phase
  );
  return PHASES.map(phase => {
    const phaseEntries = entriesByPhase.get(phase) ?? [];
    const missingEntryCount = Math.max(0, MIN_PHASE_ENTRY_COUNT - phaseEntries.length);
    const countedEntries = missingEntryCount > 0 ? [] : phaseEntries;
    return {
      phase,
      missingEntryCount,
      tags: findFrequentTags(countedEntries),
      moods: findFrequentMoods(countedEntries),
      practiceTitles: findBestPracticeTitles(countedEntries, practices),
    };
  });
}

function joinWords(words, conjunction) {
  if (words.length === 1) return words[0];
  return `${words.slice(0, -1).join(', ')} ${conjunction} ${words.at(-1)}`;
}

/** Describes a pattern that has enough entries. */
export function describePattern({ phase, tags, moods, practiceTitles }) {
  const clauses = [
    tags.length > 0 && `you often noted ${joinWords(tags, 'and')}`,
    moods.length > 0 && `your mood was most often ${joinWords(moods.map(getMoodLabel), 'or')}`,
    practiceTitles.length > 0 && `you felt good after ${joinWords(practiceTitles, 'and')}`,
  ].filter(Boolean);
  const [firstClause = 'each note has been a little different', ...otherClauses] = clauses;
  const otherSentences = otherClauses.map(
    clause => `${clause[0].toUpperCase()}${clause.slice(1)}.`
  );
  return [`In your ${phase} days ${firstClause}.`, ...otherSentences].join(' ');
}
