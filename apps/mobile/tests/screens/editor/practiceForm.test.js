import { screen } from '@testing-library/react-native';
import { createRecord, findRecords, openConsole, openRecord } from '../../support/editorConsole.js';
import { enterText, openTab, press } from '../../support/interactions.js';
import { setUpApiServer } from '../../support/setUpApiServer.js';

const server = setUpApiServer();

// One published practice fills Today and keeps the lists short. It does not fit low energy.
beforeEach(() => server.query(`DELETE FROM practices WHERE title <> 'Rising flow'`));

async function openPractice(overrides) {
  const practice = await createRecord(server, 'practices', overrides);
  return { practice, phone: await openRecord(server, practice) };
}

async function saveSteps(practice) {
  await press('Save draft');
  await screen.findByText('Draft saved');
  return (await practice.read()).steps;
}

test('a new breathing practice is stored with every field', async () => {
  const phone = await openConsole(server, 'practices');
  await press('New practice');
  await enterText('Title', 'Slow river');
  await enterText('Summary (optional)', 'One long pattern.');
  await press('Breathing', 'radio');
  await press('Luteal', 'checkbox');
  await press('High', 'checkbox');
  await press('Ritu Plus only', 'switch');
  await press('Decrease length');
  await press('Add a step');
  await enterText('Step title', 'Follow');
  await enterText('Guidance', 'Follow the rings.');
  await enterText('Seconds', '240');
  await press('Paced breathing', 'switch');
  await press('Increase hold');

  await press('Publish');

  await screen.findByText('Published for members');
  const breathPattern = { inhaleSec: 4, holdSec: 1, exhaleSec: 6, restSec: 0 };
  expect(await findRecords(phone, 'practices', 'Slow river')).toMatchObject([
    {
      type: 'breathing',
      summary: 'One long pattern.',
      phases: ['luteal'],
      energyFit: ['high'],
      isPremium: true,
      durationMin: 4,
      steps: [{ title: 'Follow', text: 'Follow the rings.', durationSec: 240, breathPattern }],
    },
  ]);
});

test('a published practice reaches the library without a restart', async () => {
  const { practice } = await openPractice();

  await press('Publish');
  await screen.findByText('Published for members');
  await press('Back');
  await press('Back');
  await press('Back');
  await openTab('Practices');

  expect(await screen.findByText(practice.name)).toBeOnTheScreen();
});

test('steps can be reordered', async () => {
  const { practice } = await openPractice();
  await press(/^Arrive, Step 1/);

  await press('Move step down');

  expect((await saveSteps(practice)).map(step => step.title)).toEqual(['Rest', 'Arrive']);
});

test('a copied step takes its own pose and side', async () => {
  const { practice } = await openPractice();
  await press(/^Arrive, Step 1/);

  await press('Copy step');
  await press('Pose, Easy seat');
  await enterText('Search poses', 'tree');
  await press('Tree', 'radio');
  await press('Mirror for the other side', 'switch');

  const steps = await saveSteps(practice);
  expect(steps.map(({ pose, isMirrored }) => [pose, isMirrored])).toEqual([
    ['easy-seat', undefined],
    ['tree', true],
    ['final-rest', undefined],
  ]);
});

test('a removed step is not saved', async () => {
  const { practice } = await openPractice();
  await press(/^Arrive, Step 1/);

  await press('Remove step');

  expect((await saveSteps(practice)).map(step => step.title)).toEqual(['Rest']);
});

test('undo restores a removed step at its index', async () => {
  const { practice } = await openPractice();
  await press(/^Arrive, Step 1/);
  await press('Remove step');

  await press('Undo');

  expect((await saveSteps(practice)).map(step => step.title)).toEqual(['Arrive', 'Rest']);
});

test('an invalid step is marked while it is collapsed', async () => {
  await openPractice();
  await press('Add a step');
  await press(/^New step, Step 3/);

  await press('Save draft');

  expect(await screen.findByText('Step 3 needs another look.')).toBeOnTheScreen();
});

test('publishing is refused until the steps add up to the length', async () => {
  const { practice } = await openPractice({ durationMin: 4 });

  await press('Publish');
  await screen.findByText('The steps need to add up to 4 minutes to publish.');
  await press('Decrease length');
  await press('Publish');

  await screen.findByText('Published for members');
  expect((await practice.read()).durationMin).toBe(3);
});

test('the error about the total clears once the steps add up', async () => {
  await openPractice({ durationMin: 4 });
  await press('Publish');
  await screen.findByText(/^Not saved yet/);

  await press('Decrease length');

  expect(screen.queryByText(/^Not saved yet/)).toBeNull();
});

test('a blocked term warns and leaves publishing enabled', async () => {
  await openPractice();

  await enterText('Title', 'A cure for Mondays');

  expect(await screen.findByText(/“cure” is on the blocked list/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled();
});

test('an audio address without HTTPS shows its error', async () => {
  await openPractice();
  await enterText('Recording address (optional)', 'http://audio.example/a.m4a');

  await press('Save draft');

  expect(await screen.findByText('Enter an address that starts with https://')).toBeOnTheScreen();
});

test('test playback reports a recording that does not load', async () => {
  await openPractice({ audioUrl: 'https://audio.example/missing.m4a' });

  await press('Test playback');

  expect(await screen.findByText(/That recording did not load/)).toBeOnTheScreen();
});

test('test playback reports the length of a recording', async () => {
  const audioUrl = 'https://audio.example/a.m4a';
  const { phone } = await openPractice({ audioUrl });
  phone.adapters.audio.recordingDurations.set(audioUrl, 185);

  await press('Test playback');

  expect(await screen.findByText(/The recording lasts 3:05/)).toBeOnTheScreen();
});

describe('unpublishing the last free practice of a pair', () => {
  test('names the pair and can be declined', async () => {
    const { practice } = await openPractice({ status: 'published' });

    await press('Unpublish');
    await screen.findByText(/Follicular, low energy/);
    await press('Keep it as it is');

    await screen.findByRole('button', { name: 'Unpublish', busy: false });
    expect((await practice.read()).status).toBe('published');
  });

  test('goes ahead when confirmed', async () => {
    const { practice } = await openPractice({ status: 'published' });

    await press('Unpublish');
    await press('Unpublish anyway');

    await screen.findByText('Unpublished and kept as a draft');
    expect((await practice.read()).status).toBe('draft');
  });
});
