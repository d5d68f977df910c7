import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { BreathPacer } from '../../../src/components/art/BreathPacer.js';
import { getBreathSegment } from '../../../src/domain/practiceTimeline.js';

// The library's mock ends every animation at once.
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated'));

const BREATH_PATTERN = { inhaleSec: 4, holdSec: 0, exhaleSec: 6, restSec: 0 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createPacer(elapsedSec) {
  const breath = getBreathSegment(BREATH_PATTERN, elapsedSec);
  return <BreathPacer phase="luteal" breath={breath} isAdvancing />;
}

/** Renders a snapshot each second, as the player does, and returns the outer ring's scale. */
function measureRingScale(durationSec) {
  render(createPacer(0));
  const pacer = screen.getByRole('img');
  fireEvent(pacer, 'layout', { nativeEvent: { layout: { width: 300, height: 300 } } });
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 1) {
    screen.rerender(createPacer(elapsedSec));
    act(() => jest.advanceTimersByTime(1000));
  }
  const [outerRing] = pacer.findAll(node => node.type === 'View' && node.props.jestAnimatedStyle);
  return getAnimatedStyle(outerRing).transform[0].scale;
}

test('is still widening one second before the inhale ends', () => {
  expect(measureRingScale(3)).toBeLessThan(0.995);
});

test('is fully wide when the inhale ends', () => {
  expect(measureRingScale(4)).toBeCloseTo(1);
});
