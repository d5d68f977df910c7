import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { press } from '../support/interactions.js';
import { launchSignedIn } from '../support/launchApp.js';
import {
  advancePlayback,
  fetchSyncedRecords,
  getElapsedSec,
  openPractice,
  overridePractice,
  startPractice,
} from '../support/practices.js';
import { createBreathingPractice, createPractice } from '../support/practiceFixtures.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

const TITLE = 'First stretch';
const RECORDING_URL = 'https://audio.example/stretch.m4a';

/** Launches with the fixture's steps, so that edits to the launch content change no test. */
function launchWithPractice(changes) {
  const { steps, durationMin } = createPractice();
  return launchSignedIn(server, {
    beforeLaunch(phone) {
      overridePractice(phone, TITLE, { steps, durationMin, ...changes });
      // A stopped clock: only advancePlayback moves it.
      let nowMs = Date.now();
      phone.adapters.clock.now = () => nowMs;
      phone.setTime = isoTime => {
        nowMs = Date.parse(isoTime);
      };
    },
  });
}

async function startYoga(changes) {
  const phone = await launchWithPractice(changes);
  await startPractice('Yoga', TITLE);
  return phone;
}

function expectSessions(phone, expectedSessions) {
  return waitFor(async () =>
    expect(await fetchSyncedRecords(phone, 'practiceSessions')).toMatchObject(expectedSessions)
  );
}

describe('the first-practice notice', () => {
  test('holds playback until it is accepted', async () => {
    const phone = await launchWithPractice();
    await openPractice('Yoga', TITLE);

    expect(screen.getByText(/^Skip anything uncomfortable/)).toBeOnTheScreen();
    expect(phone.adapters.audio.players).toEqual([]);
  });

  test('does not return for the second practice', async () => {
    await startYoga();
    await press('Close');
    await press('Leave');
    await openPractice('Yoga', TITLE);

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('while playing', () => {
  test('shows the pose, the time left and the next step', async () => {
    await advancePlayback(await startYoga(), 70);

    expect(screen.getByRole('img', { name: 'Tree pose' })).toBeOnTheScreen();
    expect(screen.getByText('Step 2 of 3 · 3:50 left')).toBeOnTheScreen();
    expect(screen.getByText('Next: Rest')).toBeOnTheScreen();
  });

  test('paces the breath', async () => {
    const { type, steps, durationMin } = createBreathingPractice();
    const phone = await launchWithPractice({ type, steps, durationMin });
    await startPractice('Breathing', TITLE);
    await advancePlayback(phone, 5);

    expect(screen.getByRole('img', { name: 'Breathe out' })).toHaveTextContent(/5$/);
  });

  test('stays at 4:00 after a call, and rewinds to 3:45', async () => {
    const phone = await startYoga();
    await advancePlayback(phone, 240);
    await phone.setAppState('background');
    await act(async () => phone.adapters.audio.startInterruption());
    await act(async () => phone.adapters.audio.endInterruption());
    await phone.setAppState('active');
    expect(screen.getByText('Step 2 of 3 · Paused')).toBeOnTheScreen();

    await press('Back 15 seconds');

    expect(screen.getByText('3:45')).toBeOnTheScreen();
  });

  test('jumps to a step from the step list', async () => {
    await startYoga();
    await press('All steps');
    await press(/^Step 3, Rest/);

    expect(getElapsedSec()).toBe(300);
  });

  test('announces the whole step when the voice is off', async () => {
    await startYoga();
    await press('Voice', 'switch');
    await press('Next step');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Step 2 of 3. Tree. Lift one foot.'
    );
  });

  test('mutes the track when Sound is switched off', async () => {
    const phone = await startYoga();
    await press('Sound', 'switch');

    expect(phone.adapters.audio.getLockScreenPlayer().isMuted).toBe(true);
  });

  test('keeps the screen awake until the practice ends', async () => {
    const phone = await startYoga();
    expect(phone.adapters.keepAwake.isActive).toBe(true);

    await advancePlayback(phone, 600);

    expect(phone.adapters.keepAwake.isActive).toBe(false);
  });
});

describe('a recording that cannot load', () => {
  test('leaves the steps on screen with a notice', async () => {
    await startYoga({ audioUrl: RECORDING_URL });

    expect(await screen.findByText(/^The audio did not load/)).toBeOnTheScreen();
    expect(screen.getByText('Stand tall.')).toBeOnTheScreen();
  });

  test('plays after a successful retry', async () => {
    const phone = await startYoga({ audioUrl: RECORDING_URL });
    await screen.findByText(/^The audio did not load/);
    phone.adapters.audio.recordingDurations.set(RECORDING_URL, 600);
    await press('Try again');

    expect(phone.adapters.audio.getLockScreenPlayer().isPlaying).toBe(true);
  });
});

describe('finishing', () => {
  test('offline and locked saves one completed session, which syncs later', async () => {
    const phone = await startYoga();
    await phone.setOnline(false);
    await phone.setAppState('background');
    await advancePlayback(phone, 600);
    await phone.setAppState('active');
    await press('Not now');
    await phone.setOnline(true);

    await expectSessions(phone, [{ completed: true, localDate: phone.today }]);
  });

  test('leads from a mood to the journal editor with that mood', async () => {
    await advancePlayback(await startYoga(), 600);
    await press('Good', 'radio');

    expect(await screen.findByRole('radio', { name: 'Good', checked: true })).toBeOnTheScreen();
  });
});

describe('leaving early', () => {
  test('pauses while it asks', async () => {
    const phone = await startYoga();
    await press('Close');

    expect(screen.getByText('Leave this practice?')).toBeOnTheScreen();
    expect(phone.adapters.audio.getLockScreenPlayer().isPlaying).toBe(false);
  });

  test('resumes after "Keep going"', async () => {
    const phone = await startYoga();
    await press('Close');
    await press('Keep going');

    expect(phone.adapters.audio.getLockScreenPlayer().isPlaying).toBe(true);
  });

  test('saves an uncompleted session', async () => {
    const phone = await startYoga();
    await advancePlayback(phone, 30);
    await press('Close');
    await press('Leave');

    await expectSessions(phone, [{ completed: false }]);
  });
});
