import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { launch, Problem, runCommand, scratchFolder } from './command';
import { startStack } from './stack';
import { ensureChromium } from './stack/prerequisites';
import { buildReleaseWeb, serveFolder } from './stack/release-web';
import { ports } from './stack/target';

/** Vitest and Jest write the first two, Playwright the third. */
interface Report {
  numPassedTests?: number;
  numFailedTests?: number;
  stats?: { expected: number; unexpected: number };
}

const total = { passed: 0, failed: 0 };

/** A tool that writes no report counts as one test. */
async function check(commandLine: string) {
  const reportFile = path.join(await scratchFolder(), 'report.json');
  const [program = '', ...args] = commandLine
    .split(' ')
    .map((word) => word.replace('REPORT', reportFile));
  console.log(`\n▶ ${commandLine.split(' --')[0]}`);
  const isGreen = await launch(program, args, {
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
  }).ended;

  const report = JSON.parse(
    await readFile(reportFile, 'utf8').catch(() => '{}'),
  ) as Report;
  total.passed +=
    report.numPassedTests ?? report.stats?.expected ?? Number(isGreen);
  total.failed += Math.max(
    report.numFailedTests ?? report.stats?.unexpected ?? 0,
    Number(!isGreen),
  );
}

const vitest = (project: string) =>
  check(
    `vitest run --project ${project} --reporter default --reporter json --outputFile REPORT`,
  );

let stack: Promise<unknown> | undefined;
const needStack = () =>
  (stack ??= startStack().then(
    ({ logFile }) => (process.env.SERVER_LOG = logFile),
  ));

const STAGES: Record<string, () => Promise<void>> = {
  async lint() {
    for (const tool of [
      'eslint .',
      'prettier --check .',
      'tsc',
      'tsc -p web',
      'knip',
    ])
      await check(tool);
  },
  async unit() {
    await vitest('unit');
    await check('jest --json --outputFile REPORT');
  },
  async server() {
    await needStack();
    await vitest('server');
  },
  async browser() {
    await ensureChromium();
    await needStack();
    await serveFolder(await buildReleaseWeb(), ports.app);
    await check('playwright test --reporter list,json');
  },
};

runCommand(async () => {
  const names = Object.keys(STAGES);
  const chosen = process.argv.length > 2 ? process.argv.slice(2) : names;
  for (const name of chosen) {
    const stage = STAGES[name];
    if (!stage)
      throw new Problem(
        `Unknown stage ${name}: the stages are ${names.join(', ')}.`,
      );
    await stage();
  }
  console.log(`\n${total.passed} passed, ${total.failed} failed`);
  process.exitCode = total.failed > 0 ? 1 : 0;
});
