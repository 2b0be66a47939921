import { DAY, HOUR, MINUTE } from '@/domain/time';
import { Problem, runCommand } from './command';
import { isPortFree } from './stack/prerequisites';
import { ports } from './stack/target';
import { skipTime } from './stack/time-skip';

const UNITS: Record<string, number> = { m: MINUTE, h: HOUR, d: DAY };

runCommand(async () => {
  const typed = process.argv.slice(2).join('').toLowerCase();
  const [, amount, unit = ''] =
    /^(\d{1,5}(?:\.\d+)?)([mhd])$/.exec(typed) ?? [];
  const duration = Number(amount) * (UNITS[unit] ?? 0);
  if (!duration)
    throw new Problem(
      'Say how long to skip, as in "npm run skip -- 30m", "11h" or "31d".',
    );
  if (await isPortFree(ports.firestore))
    throw new Problem('The local stack is not running: run "npm start" first.');

  await skipTime(duration);
  console.log(`Skipped ${typed}.`);
});
