import { MailDev } from 'maildev';
import { startEmulators, type EmulatorOptions } from './emulators';
import { ensureJava, ensurePortsFree } from './prerequisites';
import { HOST, ports } from './target';
import { fail } from '../command';

/** The emulators and the mail catcher. They stop when the command does. */
export async function startStack(options: EmulatorOptions = {}) {
  await ensureJava();
  await ensurePortsFree(ports);

  console.log('Starting the Firebase emulators and the mail catcher…');
  const catcher = new MailDev({
    ip: HOST,
    smtp: ports.smtp,
    webIp: HOST,
    web: ports.mailPage,
    silent: true,
  });
  const { smtp: mail } = await catcher.start();
  const { stopped, logFile } = await startEmulators(options);
  void stopped.then(fail);
  return { mail, logFile };
}
