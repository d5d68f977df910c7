import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const LAUNCH_PRACTICE_DIRECTORY = path.resolve(
  __dirname,
  '../../../../services/api/seeds/content/practices'
);

/** A free, published, ten-minute yoga practice with steps at 0:00, 1:00 and 5:00. */
export function createPractice(overrides) {
  return {
    id: 'practice-1',
    type: 'yoga',
    title: 'Rising flow',
    summary: 'A steady standing sequence.',
    durationMin: 10,
    phases: ['follicular'],
    energyFit: ['high'],
    coverPose: 'warrior-two',
    steps: [
      { title: 'Arrive', text: 'Stand tall.', durationSec: 60, pose: 'mountain' },
      { title: 'Tree', text: 'Lift one foot.', durationSec: 240, pose: 'tree' },
      { title: 'Rest', text: 'Lie down.', durationSec: 300, pose: 'final-rest' },
    ],
    audioUrl: null,
    isPremium: false,
    isLocked: false,
    status: 'published',
    ...overrides,
  };
}

/** A three-minute breathing practice whose first step is paced at 4 s in and 6 s out. */
export function createBreathingPractice(overrides) {
  const breathPattern = { inhaleSec: 4, holdSec: 0, exhaleSec: 6, restSec: 0 };
  return createPractice({
    id: 'practice-2',
    type: 'breathing',
    title: 'Evening exhale',
    durationMin: 3,
    coverPose: null,
    steps: [
      { title: 'Lengthen', text: 'Breathe slowly.', durationSec: 120, breathPattern },
      { title: 'Rest', text: 'Let the count go.', durationSec: 60 },
    ],
    ...overrides,
  });
}

/** Returns the practices that the server seeds. */
export function readLaunchPractices() {
  return readdirSync(LAUNCH_PRACTICE_DIRECTORY).map(fileName =>
    JSON.parse(readFileSync(path.join(LAUNCH_PRACTICE_DIRECTORY, fileName), 'utf8'))
  );
}
