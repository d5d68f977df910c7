import {
  formatBreathPattern,
  formatEnergyFit,
  formatPoseName,
} from '../../../src/domain/practiceLabels.js';

test.each([
  [['high'], 'High energy'],
  [['steady', 'low'], 'Low or steady'],
  [['low', 'steady', 'high'], 'Any energy'],
])('formatEnergyFit(%j) is "%s"', (energyFit, expectedText) => {
  expect(formatEnergyFit(energyFit)).toBe(expectedText);
});

test('formatBreathPattern omits parts of zero length', () => {
  const pattern = { inhaleSec: 4, holdSec: 0, exhaleSec: 6, restSec: 2 };

  expect(formatBreathPattern(pattern)).toBe('in 4, out 6, rest 2');
});

test('formatPoseName writes a pose name in sentence case', () => {
  expect(formatPoseName('legs-up-the-wall')).toBe('Legs up the wall');
});
