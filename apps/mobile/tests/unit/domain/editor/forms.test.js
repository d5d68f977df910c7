import { listEmptiedEntries } from '../../../../src/domain/editor/coverage.js';
import {
  eventForm,
  parseCoordinates,
  splitCoordinatePair,
} from '../../../../src/domain/editor/eventForm.js';
import {
  parseNumber,
  validateInteger,
  validateText,
} from '../../../../src/domain/editor/fieldRules.js';
import { practiceForm } from '../../../../src/domain/editor/practiceForm.js';
import { hintForm, promptForm } from '../../../../src/domain/editor/textForms.js';
import { searchTimeZones } from '../../../../src/domain/editor/timeZoneSearch.js';
import { RECORD_INPUTS } from '../../../support/editorRecords.js';

test.each([hintForm, promptForm, practiceForm, eventForm])(
  'the $type form converts a record to values and back without a change',
  ({ type, toValues, toBody }) => {
    expect(toBody(toValues(RECORD_INPUTS[type]), null)).toEqual(RECORD_INPUTS[type]);
  }
);

describe('field rules', () => {
  test.each([
    ['-9.14', -9.14],
    ['38,72', 38.72],
    [' −3 ', -3],
    ['', NaN],
    ['1e3', NaN],
    ['0x10', NaN],
  ])('parseNumber reads %j as %d', (text, expectedNumber) => {
    expect(parseNumber(text)).toBe(expectedNumber);
  });

  test.each(['1,000', '2.5', '0', ''])('validateInteger refuses %j', text => {
    expect(validateInteger(text, { minimum: 1, maximum: 9000 })).toMatch(/whole number/);
  });

  test('validateText counts code points, as the API does', () => {
    expect(validateText('🌿🌿', { maxLength: 2 })).toBeUndefined();
  });
});

describe('event form', () => {
  const event = RECORD_INPUTS.events;

  test('refuses a time that the clock change skips', () => {
    const values = {
      ...eventForm.toValues(event),
      startsAt: { date: '2040-03-25', time: '02:30' },
    };
    expect(eventForm.validate(values).startsAt).toMatch(/skip this time/);
  });

  test('keeps an untouched start in the second run of a repeated hour', () => {
    const storedEvent = { ...event, startsAt: '2040-10-28T01:30:00.000Z' };
    const body = eventForm.toBody(eventForm.toValues(storedEvent), storedEvent);
    expect(body.startsAt).toBe(storedEvent.startsAt);
  });

  describe('in a zone that the phone lacks', () => {
    const storedEvent = { ...event, timeZone: 'Asia/Nowhere' };

    test('accepts an untouched start', () => {
      const values = eventForm.toValues(storedEvent);
      expect(eventForm.validate(values, storedEvent).startsAt).toBeUndefined();
    });

    test('refuses a changed start', () => {
      const values = {
        ...eventForm.toValues(storedEvent),
        startsAt: { date: '2040-04-01', time: '10:00' },
      };
      expect(eventForm.validate(values, storedEvent).startsAt).toMatch(/does not know that zone/);
    });
  });

  test('keeps the wall-clock time when the zone changes', () => {
    const values = { ...eventForm.toValues(event), timeZone: 'Europe/Lisbon' };
    expect(eventForm.toBody(values, event).startsAt).toBe('2040-03-24T01:30:00.000Z');
  });

  test('has no coordinates while one is out of range', () => {
    expect(parseCoordinates({ lat: '91', lng: '0' })).toBeNull();
  });

  test('splits a pasted coordinate pair', () => {
    expect(splitCoordinatePair('38.72, -9.14')).toEqual({ lat: '38.72', lng: '-9.14' });
  });

  test('does not split a number with a decimal comma', () => {
    expect(splitCoordinatePair('38,72')).toBeNull();
  });
});

describe('listEmptiedEntries', () => {
  const storedPractice = {
    status: 'published',
    isPremium: false,
    phases: ['luteal'],
    energyFit: ['low', 'high'],
  };
  const lastEntry = { phase: 'luteal', energy: 'low', freeCount: 1 };
  const coverage = [
    lastEntry,
    { phase: 'luteal', energy: 'steady', freeCount: 1 },
    { phase: 'luteal', energy: 'high', freeCount: 2 },
  ];

  test.each([
    { status: 'draft' },
    { isPremium: true },
    { phases: ['menstrual'] },
    { energyFit: ['high'] },
  ])('lists the pair that %j empties', changes => {
    const nextPractice = { ...storedPractice, ...changes };
    expect(listEmptiedEntries({ coverage, storedPractice, nextPractice })).toEqual([lastEntry]);
  });

  test('lists nothing for an unchanged fit', () => {
    expect(listEmptiedEntries({ coverage, storedPractice, nextPractice: storedPractice })).toEqual(
      []
    );
  });
});

describe('searchTimeZones', () => {
  const timeZones = [
    { name: 'America/New_York', description: 'Eastern Time' },
    { name: 'Asia/Calcutta', description: 'India Standard Time' },
  ];

  test.each([
    ['new york', ['America/New_York']],
    ['India', ['Asia/Calcutta']],
    ['Asia/Kolkata', ['Asia/Kolkata']],
    ['Asia/Nowhere', []],
  ])('finds for %j the zones %j', (searchText, expectedNames) => {
    expect(searchTimeZones(timeZones, searchText).map(zone => zone.name)).toEqual(expectedNames);
  });
});
