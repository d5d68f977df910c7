import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { findAccessibilityProblems, findLayoutProblems } from './support/pageChecks.mjs';
import { PAGE_CONCURRENCY, startPreview } from './support/preview.mjs';
import { scaleText } from './support/scaleText.mjs';
import { loadScenarios, runScenario } from './support/scenarios.mjs';

const scenarios = await loadScenarios();

function describeEveryScenario(title, windowOptions, findProblems) {
  describe(title, { concurrency: PAGE_CONCURRENCY }, () => {
    let preview;
    before(async () => {
      preview = await startPreview();
    });
    after(() => preview.stop());

    for (const scenario of scenarios) {
      test(scenario.name, async () => {
        assert.deepEqual(await runScenario(preview, scenario, windowOptions, findProblems), []);
      });
    }
  });
}

describeEveryScenario(
  'passes the accessibility checks',
  { size: 'phone' },
  findAccessibilityProblems
);

describeEveryScenario(
  'keeps text inside a small dark window at 200%',
  { size: 'small', scheme: 'dark' },
  async app => {
    await scaleText(app.page, 2);
    return findLayoutProblems(app);
  }
);
