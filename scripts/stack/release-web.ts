import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { exportApp } from '../build/app';
import { scratchFolder } from '../command';
import { HOST, localAppSettings, ports } from './target';

/** The build reports crashes here, as a real one would to Sentry. Tests listen on it. */
export const CRASH_PORT = ports.app + 1;

export const serveFolder = (folder: string, port: number) =>
  once(
    createServer(sirv(folder, { single: true, etag: true })).listen(port, HOST),
    'listening',
  );

/** The release build of the web app, for this stack. Returns its folder. */
export async function buildReleaseWeb() {
  console.log('Building the web app…');
  const folder = await scratchFolder();
  await exportApp('web', folder, {
    ...localAppSettings(),
    EXPO_PUBLIC_SENTRY_DSN: `http://key@${HOST}:${CRASH_PORT}/1`,
  });
  return folder;
}
