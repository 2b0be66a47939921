import { existsSync } from 'node:fs';
import { readSettings } from '@/domain/settings';
import { exportApp } from './build/app';
import { bundleFunctions } from './build/functions';
import { megabytesIn, PHONE_BUDGET_MB } from './build/size';
import { Problem, runCommand } from './command';

function describeTarget() {
  if (existsSync('.env')) process.loadEnvFile();
  try {
    const { emulators, firebase } = readSettings(process.env);
    return emulators
      ? 'No project is set in .env, so this build is for the local stack.'
      : `Building for the Firebase project ${firebase.projectId}.`;
  } catch (error) {
    throw new Problem((error as Error).message);
  }
}

runCommand(async () => {
  console.log(describeTarget());
  await bundleFunctions('functions');
  console.log('Bundled the functions into functions/lib.');
  for (const platform of ['web', 'ios', 'android'] as const) {
    console.log(`Exporting dist/${platform}…`);
    await exportApp(platform, `dist/${platform}`);
    const megabytes = await megabytesIn(`dist/${platform}`);
    console.log(`dist/${platform} is ${megabytes.toFixed(2)} MB.`);
    if (platform !== 'web' && megabytes > PHONE_BUDGET_MB)
      throw new Problem(`That is over the budget of ${PHONE_BUDGET_MB} MB.`);
  }
});
