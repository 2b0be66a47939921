import { homeCityFields } from '@/domain/models';
import { Refusal } from '@/domain/refusals';
import { DAY, HOUR } from '@/domain/time';
import { LYON, OSLO } from '@/scripts/stack/cities';

// Just enough of a server to drive the phone's code. The real one is tested on the emulators.

export const ADA = { userId: 'ada', handle: 'ada', displayName: 'Ada' };
export const BEN = { userId: 'ben', handle: 'ben', displayName: 'Ben' };

/** The phone's clock is three days behind this one in every test. */
const now = () => Date.now() + 3 * DAY;

const state = {};
const watchers = new Set();

export function change(fields) {
  Object.assign(state, fields, { mark: String(Math.random()) });
  for (const notify of watchers) notify();
}

export const resetBackend = () =>
  change({
    userId: 'ben',
    profile: {
      handle: 'ben',
      displayName: 'Ben',
      ...homeCityFields(OSLO),
      notificationsOn: true,
      pushToken: null,
    },
    incoming: [],
    notices: [],
  });

export const storedToken = () => state.profile.pushToken;

const envelope = (id, hours) => ({
  id,
  from: ADA,
  to: BEN,
  origin: LYON,
  destination: OSLO,
  distanceKm: 1620,
  sentAt: now() - DAY,
  arrivesAt: now() + hours * HOUR,
});

export const post = (letterId, hours) =>
  change({
    incoming: [...state.incoming, envelope(letterId, hours)],
    notices: [
      ...state.notices,
      { kind: 'sent', letterId, title: 'A letter is on its way from Ada' },
    ],
  });

function watch(read, handler) {
  const notify = () => handler(read());
  watchers.add(notify);
  notify();
  return () => watchers.delete(notify);
}

const functions = {
  serverTime: () => ({ now: now() }),
  getMailbox: () => ({ now: now(), incoming: state.incoming, outgoing: [] }),
  getTrail: () => ({ letters: [] }),
  listConnections: () => ({
    friends: [{ ...ADA, city: LYON }],
    incoming: [],
    sent: [],
    blocked: [],
  }),
  sendLetter: ({ letterId }) => ({
    letter: { ...envelope(letterId, 5), from: BEN, to: ADA },
  }),
  blockUser: () => change({ incoming: [] }),
  deleteAccount() {},
  openLetter({ letterId }) {
    const found = state.incoming.find(({ id }) => id === letterId);
    if (!found) throw new Refusal('no-such-letter');
    if (found.arrivesAt > now()) throw new Refusal('sealed');
    return { letter: { ...found, body: 'Dear Ben' } };
  },
};

export const server = {
  invoke: async (name, input) => functions[name](input) ?? {},
  watchUserId: (handler) => handler(state.userId),
  forgetSignIn: async () => change({ userId: undefined }),
};

export const database = {
  watchProfile: (_userId, handler) => watch(() => state.profile, handler),
  watchMarks: (_userId, handler) =>
    watch(() => ({ mailbox: state.mark }), handler),
  watchNotices: (_userId, _since, handler) =>
    watch(() => state.notices, handler),
  updateProfile: async (_userId, fields) =>
    change({ profile: { ...state.profile, ...fields } }),
};
