import { listLibraryItems } from '../../../src/domain/practiceLibrary.js';
import { createPractice } from '../../support/practiceFixtures.js';

const practices = [
  createPractice({ id: 'plus', isPremium: true, durationMin: 3 }),
  createPractice({ id: 'long', durationMin: 10 }),
  createPractice({ id: 'short', durationMin: 4, type: 'breathing' }),
  createPractice({ id: 'medium', durationMin: 6, phases: ['luteal'] }),
];

function listItems({ filter, ...overrides } = {}) {
  return listLibraryItems({
    practices,
    filter: { type: null, phase: null, isFavouritesOnly: false, ...filter },
    date: '2026-03-11',
    hasPremiumAccess: false,
    favouriteIds: new Set(['long']),
    sessions: [],
    ...overrides,
  });
}

const getId = item => item.practice.id;

test.each([
  [{ type: 'breathing' }, ['short']],
  [{ phase: 'luteal' }, ['medium']],
  [{ isFavouritesOnly: true }, ['long']],
  [{ type: 'breathing', phase: 'luteal' }, []],
])('filter %j lists %j', (filter, expectedIds) => {
  expect(listItems({ filter }).map(getId)).toEqual(expectedIds);
});

test('features only the first row', () => {
  expect(listItems().map(item => item.isFeatured)).toEqual([true, false, false, false]);
});

test('orders the other rows from short to long, with locked ones last', () => {
  const [featuredId, ...otherIds] = listItems().map(getId);

  expect(otherIds).toEqual(['short', 'medium', 'long', 'plus'].filter(id => id !== featuredId));
});

test('never features a locked practice', () => {
  expect(listItems({ practices: [practices[0]] })).toMatchObject([{ isFeatured: false }]);
});

test('marks only completed practices as done', () => {
  const sessions = [
    { practiceId: 'short', completed: true },
    { practiceId: 'long', completed: false },
  ];

  const doneItems = listItems({ sessions }).filter(item => item.isDone);

  expect(doneItems.map(getId)).toEqual(['short']);
});
