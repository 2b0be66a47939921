import './admin';
import type { Page } from '@playwright/test';
import { codeRef } from '@/functions/src/store/codes';
import { field, tap } from '../browser';
import { latestCode } from './client';

/** From Welcome, with the code read from the caught mail. */
export async function signInOnScreen(page: Page, email: string) {
  // The account may have been made a moment ago, within the pause between codes.
  await codeRef(email).delete();
  await field(page, 'Email').fill(email);
  await tap(page, 'Send code');
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(await latestCode(email));
}
