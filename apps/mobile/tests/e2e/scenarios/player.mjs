import {
  finishPractice,
  openPractice,
  overridePractice,
  waitForPosition,
} from '../support/practices.mjs';

const RECORDING_PATH = '/recording.m4a';

// The longest title, step title and step text, and the most steps, that an editor can publish.
const LONGEST_TITLE = 'Rising flow, a long and winding sequence for slow mornings';
const LONGEST_STEP = {
  title: 'Reverse warrior with a wide, open chest.',
  text: 'Turn your front palm up and sweep it overhead while your back hand rests on your thigh. Keep the bend in your front knee, and look down if your neck prefers it. Stay for as long as your breath is easy, then come back to the centre slowly.',
  durationSec: 18,
  pose: 'reverse-warrior',
};

async function startPractice(app, type, title, skippedStepCount = 0) {
  await openPractice(app, type, title);
  await app.press('Begin');
  for (let count = 0; count < skippedStepCount; count += 1) await app.press('Next step');
}

async function unlockPracticeWithoutSteps(app) {
  await openPractice(app, 'Meditation', 'A fresh page');
  await app.page.route('**/v1/practices', route => route.abort());
  await app.press('Continue with yearly');
  await app.waitForText("You're offline");
}

function createYogaScenario(name, continueScenario, beforeLoad) {
  return {
    name,
    beforeLoad,
    async run(app) {
      await startPractice(app, 'Yoga', 'Rising flow', 3);
      await continueScenario?.(app);
    },
  };
}

function createRecordingScenario(name, handleRequest, expectedText) {
  return {
    name,
    async beforeLoad(app) {
      await overridePractice(app, 'New eyes', { audioUrl: `${app.server.url}${RECORDING_PATH}` });
      await app.page.route(`**${RECORDING_PATH}`, handleRequest);
    },
    async run(app) {
      await startPractice(app, 'Meditation', 'New eyes');
      await app.waitForText(expectedText);
    },
  };
}

export const scenarios = [
  { name: 'player-first-notice', run: app => openPractice(app, 'Yoga', 'Rising flow') },
  createYogaScenario('player-yoga'),
  createYogaScenario('player-yoga-paused-silent', async app => {
    await app.press('Sound', 'switch');
    await app.press('Voice', 'switch');
    await app.press('Pause');
  }),
  createYogaScenario('player-steps', async app => {
    await app.press('Next step');
    await app.press('Next step');
    await app.press('All steps');
  }),
  createYogaScenario('player-leave', app => app.press('Close')),
  createYogaScenario('player-finished', finishPractice),
  createYogaScenario('player-longest-text', undefined, app =>
    overridePractice(app, 'Rising flow', {
      title: LONGEST_TITLE,
      steps: Array(40).fill(LONGEST_STEP),
    })
  ),
  {
    name: 'player-yoga-floor-pose',
    account: { cycleDay: 2 },
    run: app => startPractice(app, 'Yoga', 'Soft landing', 3),
  },
  {
    name: 'player-breathing',
    account: { cycleDay: 22 },
    async run(app) {
      await startPractice(app, 'Breathing', 'Evening exhale', 1);
      await waitForPosition(app, 61);
    },
  },
  { name: 'player-breathing-unpaced', run: app => startPractice(app, 'Breathing', 'Even breath') },
  {
    name: 'player-meditation',
    account: { cycleDay: 15 },
    run: app => startPractice(app, 'Meditation', 'Kind wishes', 1),
  },
  { name: 'player-unlocked-offline', run: unlockPracticeWithoutSteps },
  {
    name: 'player-locked',
    async run(app) {
      await unlockPracticeWithoutSteps(app);
      const { email } = app.account.user;
      await app.server.request('POST', '/dev/plans', { email, plan: 'refunded' });
      // The failed refresh is retried in the background, and brings the refund.
      await app.waitForText('This practice is part of Ritu Plus');
    },
  },
  createRecordingScenario('player-audio-loading', () => {}, 'Loading audio'),
  createRecordingScenario(
    'player-audio-failed',
    route => route.fulfill({ status: 404 }),
    'The audio did not load'
  ),
];
