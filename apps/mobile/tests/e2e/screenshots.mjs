// Usage: screenshots.mjs [name prefix…] [--sizes phone,small,tablet] [--schemes light,dark]
//   [--text-scale 2] [--check] [--output directory]
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ARTIFACTS_DIRECTORY } from '../../scripts/expoCli.mjs';
import { findAccessibilityProblems, findLayoutProblems } from './support/pageChecks.mjs';
import { PAGE_CONCURRENCY, startPreview } from './support/preview.mjs';
import { scaleText } from './support/scaleText.mjs';
import { loadScenarios, runScenario } from './support/scenarios.mjs';

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    sizes: { type: 'string', default: 'phone' },
    schemes: { type: 'string', default: 'light,dark' },
    'text-scale': { type: 'string' },
    check: { type: 'boolean', default: false },
    output: { type: 'string', default: path.join(ARTIFACTS_DIRECTORY, 'screenshots') },
  },
});

const scenarios = (await loadScenarios()).filter(
  ({ name }) => namePrefixes.length === 0 || namePrefixes.some(prefix => name.startsWith(prefix))
);
const pendingCaptures = options.sizes
  .split(',')
  .flatMap(size =>
    options.schemes
      .split(',')
      .flatMap(scheme => scenarios.map(scenario => ({ scenario, size, scheme })))
  );

function reportProblem(fileName, problem) {
  console.error(`${fileName}: ${problem}`);
  process.exitCode = 1;
}

async function captureScenario(preview, { scenario, size, scheme }) {
  const fileName = path.join(`${size}-${scheme}`, `${scenario.name}.png`);
  try {
    await runScenario(preview, scenario, { size, scheme, pixelRatio: 2 }, async app => {
      if (options['text-scale']) await scaleText(app.page, Number(options['text-scale']));
      await app.page.screenshot({ path: path.join(options.output, fileName) });
      const problems = await findLayoutProblems(app);
      if (options.check && size === 'phone')
        problems.push(...(await findAccessibilityProblems(app)));
      problems.forEach(problem => reportProblem(fileName, problem));
    });
  } catch (error) {
    reportProblem(fileName, error.message);
  }
}

const preview = await startPreview();
await Promise.all(
  Array.from({ length: PAGE_CONCURRENCY }, async () => {
    while (pendingCaptures.length > 0) await captureScenario(preview, pendingCaptures.shift());
  })
);
await preview.stop();
console.log(`Screenshots are in ${options.output}`);
