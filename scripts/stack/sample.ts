import { DAY, HOUR, MINUTE } from '@/domain/time';
import { HALIFAX, LISBON, LYON, OSLO, PARIS, TOKYO } from './cities';
import { befriend, call, registerDevice, send, signUp } from './client';
import { skipTime } from './time-skip';

const SAMPLE_HANDLE = 'juniper';
export const SAMPLE_EMAIL = `${SAMPLE_HANDLE}@example.com`;

/** An account with something to see on every screen, made through the real functions. */
export async function addSample() {
  const juniper = await signUp(SAMPLE_HANDLE, 'Juniper', PARIS);
  const camille = await signUp('camille_r', 'Camille', LYON);
  const ingrid = await signUp('ingrid_o', 'Ingrid', OSLO);
  const tomas = await signUp('tomas_lx', 'Tomás', LISBON);
  const wren = await signUp('wren_at_sea', 'Wren', HALIFAX);
  const basile = await signUp('basile', 'Basile', PARIS);
  const noor = await signUp('noor_writes', 'Noor', TOKYO);
  const moss = await signUp('moss_post', 'Moss', OSLO);

  for (const friend of [camille, ingrid, tomas, wren, basile])
    await befriend(friend, juniper);
  await call(noor, 'requestConnection', { handle: juniper.handle });
  await call(juniper, 'requestConnection', { handle: moss.handle });

  const kept = await send(
    tomas,
    juniper,
    'Dear Juniper,\n\nThe lemon tree on the balcony has made exactly one lemon. I look at it every morning and cannot bring myself to pick it.\n\nCome in spring and we will decide together.\n\nTomás',
  );
  await skipTime(2 * DAY);
  await call(juniper, 'openLetter', { letterId: kept.id });

  await registerDevice(juniper);
  await send(
    ingrid,
    juniper,
    'Juniper,\n\nThe fjord froze at the edges this week, and the ducks walk about on it looking offended.\n\nBy the time you read this it will have thawed. Tell me something that will also be out of date.\n\nIngrid',
  );
  await send(
    wren,
    juniper,
    'This letter has seen more of the Atlantic than I have. Be kind to it.',
  );
  await skipTime(2 * DAY);
  await send(
    camille,
    juniper,
    'I found the bookshop you told me about. I was in there until it closed.',
  );
  await send(juniper, tomas, 'Pick the lemon, Tomás.');
  await skipTime(5 * HOUR);

  // Due shortly after the start, so that a newcomer sees an arrival happen.
  await send(
    basile,
    juniper,
    'I could have walked this over, but where is the fun in that? Dinner on Friday?',
  );
  await skipTime(HOUR - 2 * MINUTE);
  return juniper;
}
