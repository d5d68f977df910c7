import { addDays, listDates } from '../../../src/domain/dates.js';
import { mergeChanges } from '../../../src/domain/syncRecords.js';

const dates = listDates('2016-01-01', addDays('2016-01-01', 3649));

const createSession = (date, practiceId) => ({
  id: date,
  practiceId,
  startedAt: `${date}T07:00:00.000Z`,
  completed: true,
});

test('caches every period day', () => {
  const records = mergeChanges(
    'periodDay',
    {},
    dates.map(date => ({ date, isLogged: true }))
  );

  expect(Object.keys(records)).toEqual(dates);
});

test('caches the latest 60 daily states', () => {
  const records = mergeChanges(
    'dailyState',
    {},
    dates.map(date => ({ date, energy: 'low' }))
  );

  expect(Object.keys(records)).toEqual(dates.slice(-60));
});

test('caches the latest 200 sessions and the last completion of each practice', () => {
  const [firstDate, ...laterDates] = dates;
  const sessions = [
    createSession(firstDate, 'rare'),
    ...laterDates.map(date => createSession(date, 'daily')),
  ];

  const records = mergeChanges('practiceSession', {}, sessions);

  expect(Object.keys(records).sort()).toEqual([firstDate, ...dates.slice(-200)]);
});
