// The target comes first: it points the Admin SDK at the emulators.
import './target';
import { minuteJob } from '@/functions/src/handlers/minute-job';

export { auth, db } from '@/functions/src/admin';

/** The emulator never fires a schedule, so the job is called from outside. */
export const runMinuteJob = async () =>
  minuteJob.run({ scheduleTime: new Date().toISOString() });
