import { mkdir, writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import gifenc from 'gifenc';
import { PNG } from 'pngjs';
import { launchBrowser, openTab, PHONE, tap } from '../browser';
import { runCommand } from '../command';
import { startStack } from '../stack';
import { buildReleaseWeb, serveFolder } from '../stack/release-web';
import { addSample } from '../stack/sample';
import { signInOnScreen } from '../stack/screen-sign-in';
import { ports, urlOf } from '../stack/target';

const FOLDER = 'docs/pictures';
const FRAME = 100;
const TWO_STRIDES = 5200;

async function filmSnail(page: Page) {
  const film = gifenc.GIFEncoder();
  for (let time = 0; time < TWO_STRIDES; time += FRAME) {
    await page.evaluate((currentTime) => {
      for (const animation of document.getAnimations())
        Object.assign(animation, { playbackRate: 0, currentTime });
    }, time);
    const { data, width, height } = PNG.sync.read(
      await page.getByRole('img', { name: 'The snail' }).screenshot(),
    );
    const pixels = new Uint8Array(data);
    const palette = gifenc.quantize(pixels, 16);
    film.writeFrame(gifenc.applyPalette(pixels, palette), width, height, {
      palette,
      delay: FRAME,
    });
  }
  film.finish();
  await writeFile(`${FOLDER}/snail.gif`, film.bytes());
}

runCommand(async () => {
  await mkdir(FOLDER, { recursive: true });
  await startStack();
  await serveFolder(await buildReleaseWeb(), ports.app);
  const { email } = await addSample();
  const page = await (
    await launchBrowser()
  ).newPage({
    viewport: PHONE,
    deviceScaleFactor: 2,
    locale: 'en-GB',
    permissions: ['notifications'],
  });

  async function capture(name: string, landmark: string) {
    await page.getByText(landmark).last().waitFor();
    await page.waitForTimeout(1500);
    await page.screenshot({ path: `${FOLDER}/${name}.png` });
  }

  await page.goto(urlOf('app'));
  await signInOnScreen(page, email);
  await tap(page, 'Dismiss');
  await capture('mailbox', 'at sea');
  await tap(page, /^Camille/);
  await capture('journey', 'Along the way');
  await filmSnail(page);
  await tap(page, 'Back');
  await openTab(page, 'Friends');
  await capture('friends', 'by snail');
});
