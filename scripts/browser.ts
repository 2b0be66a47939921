import { chromium } from '@playwright/test';
import { onExit } from './command';
import { ensureChromium } from './stack/prerequisites';

export const PHONE = { width: 390, height: 844 };

export async function launchBrowser() {
  const browser = await chromium.launch({
    executablePath: await ensureChromium(),
    handleSIGINT: false,
  });
  onExit(() => browser.close());
  return browser;
}
