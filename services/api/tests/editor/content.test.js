import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { createTestApp, createTestUser } from '../support/testApp.js';
import { createPracticeInput, createTextInput } from './contentInputs.js';

let app;
let editor;
let member;

before(async () => {
  app = await createTestApp();
  editor = await createTestUser(app, { isEditor: true });
  member = await createTestUser(app, { plan: 'active' });
});
after(() => app.close());

function postItem(type, input) {
  return editor.request('POST', `/v1/editor/${type}`, input);
}

async function createItem(type, input) {
  const response = await postItem(type, input);
  assert.equal(response.statusCode, 201, response.body);
  return response.json();
}

function patchItem(type, { id }, changes) {
  return editor.request('PATCH', `/v1/editor/${type}/${id}`, changes);
}

async function getItem(type, { id }) {
  return (await editor.request('GET', `/v1/editor/${type}/${id}`)).json();
}

async function listIds(user, url) {
  return (await user.request('GET', url)).json().items.map(item => item.id);
}

for (const [type, createInput, textField] of [
  ['practices', createPracticeInput, 'title'],
  ['hints', createTextInput, 'text'],
  ['prompts', createTextInput, 'text'],
]) {
  describe(type, () => {
    test('creates a draft by default', async () => {
      const item = await createItem(type, createInput());
      assert.deepEqual(item, {
        ...item,
        ...createInput(),
        status: 'draft',
        version: 1,
        warnings: [],
      });
    });

    test('hides a draft from members', async () => {
      const item = await createItem(type, createInput());
      assert.equal((await listIds(member, `/v1/${type}`)).includes(item.id), false);
    });

    test('serves a newly published item to a member who revalidates', async () => {
      const item = await createItem(type, createInput());
      const { etag } = (await member.request('GET', `/v1/${type}`)).headers;
      await patchItem(type, item, { status: 'published' });

      const headers = { ...member.headers, 'if-none-match': etag };
      const response = await app.inject({ url: `/v1/${type}`, headers });
      assert.ok(response.json().items.some(({ id }) => id === item.id));
    });

    test('withdraws an unpublished item from members', async () => {
      const item = await createItem(type, createInput({ status: 'published' }));
      await patchItem(type, item, { status: 'draft' });
      assert.equal((await listIds(member, `/v1/${type}`)).includes(item.id), false);
    });

    test('changes only the given fields and increments the version', async () => {
      const item = await createItem(type, createInput({ status: 'published' }));
      const response = await patchItem(type, item, { [textField]: 'Reworded', version: 1 });
      assert.deepEqual(response.json(), { ...item, [textField]: 'Reworded', version: 2 });
    });

    test('accepts exactly one of two concurrent saves of one version', async () => {
      const item = await createItem(type, createInput());
      const responses = await Promise.all(
        ['First', 'Second'].map(text => patchItem(type, item, { [textField]: text, version: 1 }))
      );
      const [accepted, refused] = responses.sort((a, b) => a.statusCode - b.statusCode);
      assert.deepEqual([refused.statusCode, refused.json().code], [409, 'version_conflict']);
      assert.deepEqual(await getItem(type, item), accepted.json());
    });

    test('filters by search text and status', async () => {
      const marker = randomUUID();
      const draft = await createItem(type, createInput({ [textField]: `A ${marker}` }));
      await createItem(type, createInput({ [textField]: marker, status: 'published' }));
      const url = `/v1/editor/${type}?status=draft&search=${marker.toUpperCase()}`;
      assert.deepEqual(await listIds(editor, url), [draft.id]);
    });

    test('searches for a percent sign literally', async () => {
      const item = await createItem(type, createInput({ [textField]: 'About 50% effort' }));
      assert.deepEqual(await listIds(editor, `/v1/editor/${type}?search=%25`), [item.id]);
    });

    test('lists the most recently changed item first', async () => {
      const olderItem = await createItem(type, createInput());
      await createItem(type, createInput());
      await patchItem(type, olderItem, { [textField]: 'Changed' });
      assert.equal((await listIds(editor, `/v1/editor/${type}`))[0], olderItem.id);
    });

    test('returns 404 for an unknown id', async () => {
      const response = await patchItem(type, { id: randomUUID() }, { status: 'draft' });
      assert.equal(response.statusCode, 404);
    });

    test('returns 400 with the field for blank text', async () => {
      const response = await postItem(type, createInput({ [textField]: '  ' }));
      assert.deepEqual(
        [response.statusCode, Object.keys(response.json().fields)],
        [400, [textField]]
      );
    });
  });
}

for (const type of ['hints', 'prompts']) {
  describe(`wording of ${type}`, () => {
    const text = 'Tiredness is not a disease.';

    test('saves a draft with a warning that names the term', async () => {
      const { warnings } = await createItem(type, createTextInput({ text }));
      assert.deepEqual(
        warnings.map(warning => warning.term),
        ['disease']
      );
    });

    test('refuses to create a published item with a blocked term', async () => {
      const response = await postItem(type, createTextInput({ text, status: 'published' }));
      assert.equal(response.statusCode, 422);
      assert.deepEqual(response.json().fields, {
        text: '“disease” is on the blocked list. Reword it to publish.',
      });
    });

    test('refuses to publish a draft with a blocked term', async () => {
      const item = await createItem(type, createTextInput({ text }));
      const response = await patchItem(type, item, { status: 'published' });
      assert.equal(response.json().code, 'blocked_term');
      assert.deepEqual(await getItem(type, item), item);
    });

    test('refuses to add a blocked term to a published item', async () => {
      const item = await createItem(type, createTextInput({ status: 'published' }));
      const response = await patchItem(type, item, { text });
      assert.equal(response.json().code, 'blocked_term');
      assert.deepEqual(await getItem(type, item), item);
    });

    test('returns 400 for text over 160 characters', async () => {
      const response = await postItem(type, createTextInput({ text: 'a'.repeat(161) }));
      assert.equal(response.statusCode, 400);
    });
  });
}

test('finds hints by the name of their phase', async () => {
  const hint = await createItem('hints', createTextInput({ phase: 'ovulatory' }));
  assert.deepEqual(await listIds(editor, '/v1/editor/hints?search=Ovulatory'), [hint.id]);
});

test('clears the energy of a hint with null', async () => {
  const hint = await createItem('hints', createTextInput({ energy: 'low' }));
  assert.equal((await patchItem('hints', hint, { energy: null })).json().energy, null);
});

test('checks wording without saving', async () => {
  const response = await postItem('wording-checks', { texts: { title: 'Calm', text: 'A cure' } });
  assert.deepEqual(
    response.json().warnings.map(({ field, term }) => [field, term]),
    [['text', 'cure']]
  );
});

describe('practice rules', () => {
  const step = { title: 'Rest', text: 'Lie down.', durationSec: 180 };

  test('publishes with a warning when a step has a blocked term', async () => {
    const steps = [{ ...step, text: 'This is no cure.' }];
    const practice = await createItem(
      'practices',
      createPracticeInput({ steps, status: 'published' })
    );
    assert.deepEqual(
      practice.warnings.map(warning => warning.field),
      ['steps.0.text']
    );
  });

  test('saves a draft whose steps do not sum to the duration', async () => {
    const response = await postItem('practices', createPracticeInput({ durationMin: 10 }));
    assert.equal(response.statusCode, 201);
  });

  test('refuses a duration that no longer matches the published steps', async () => {
    const practice = await createItem('practices', createPracticeInput({ status: 'published' }));
    const response = await patchItem('practices', practice, { durationMin: 4 });
    assert.deepEqual([response.statusCode, response.json().code], [422, 'step_duration_mismatch']);
  });

  test('returns the steps of a Plus practice to an editor without a plan', async () => {
    const practice = await createItem('practices', createPracticeInput({ isPremium: true }));
    assert.deepEqual((await getItem('practices', practice)).steps, createPracticeInput().steps);
  });

  for (const [expectedField, overrides] of [
    ['audioUrl', { audioUrl: 'http://audio.example/a.m4a' }],
    ['durationMin', { durationMin: 21 }],
    ['phases', { phases: [] }],
    ['energyFit', { energyFit: ['low', 'low'] }],
    ['steps.0.pose', { steps: [{ ...step, pose: 'headstand' }] }],
    [
      'steps.0.breathPattern.holdSec',
      {
        steps: [
          { ...step, breathPattern: { inhaleSec: 4, holdSec: 30, exhaleSec: 4, restSec: 0 } },
        ],
      },
    ],
  ]) {
    test(`returns 400 with the field for an invalid ${expectedField}`, async () => {
      const response = await postItem('practices', createPracticeInput(overrides));
      assert.deepEqual(
        [response.statusCode, Object.keys(response.json().fields)],
        [400, [expectedField]]
      );
    });
  }
});
