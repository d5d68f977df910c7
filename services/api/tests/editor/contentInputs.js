export function createPracticeInput(overrides) {
  return {
    type: 'yoga',
    title: 'Quiet morning',
    durationMin: 3,
    phases: ['luteal'],
    energyFit: ['low'],
    steps: [
      { title: 'Arrive', text: 'Sit comfortably.', durationSec: 60, pose: 'easy-seat' },
      { title: 'Rest', text: 'Lie down.', durationSec: 120, pose: 'final-rest' },
    ],
    ...overrides,
  };
}

export function createTextInput(overrides) {
  return { phase: 'luteal', text: 'Take today slowly.', ...overrides };
}
