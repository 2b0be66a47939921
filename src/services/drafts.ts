import * as z from '@/domain/zod';
import { createStore } from 'zustand/vanilla';
import { person, type Person } from '@/domain/models';
import { randomId } from '@/src/lib/random-id';
import { slot, slotNames } from './device/storage';

const PREFIX = 'draft/';

/** The letter's id is fixed with the first word, so a retried send is one letter. */
const draft = z.object({ letterId: z.string(), to: person, body: z.string() });

export type Draft = z.infer<typeof draft>;

interface DraftsState {
  byFriend: Record<string, Draft>;
  /** The friends whose draft the device refused to store. */
  unsaved: string[];
}

export const isDraftSlot = (name: string) => name.startsWith(PREFIX);

/** One account's drafts. Each has its own slot, so two tabs never overwrite each other's. */
export function createDrafts(userId: string) {
  const store = createStore<DraftsState>(() => ({ byFriend: {}, unsaved: [] }));

  async function put(friendId: string, next: Draft | undefined) {
    const { [friendId]: _replaced, ...others } = store.getState().byFriend;
    store.setState({
      byFriend: next ? { ...others, [friendId]: next } : others,
    });

    const place = slot(userId, PREFIX + friendId, draft);
    const isSaved = await (next ? place.write(next) : place.clear());
    const unsaved = store.getState().unsaved.filter((id) => id !== friendId);
    store.setState({ unsaved: isSaved ? unsaved : [...unsaved, friendId] });
  }

  return {
    store,

    async reload() {
      const names = (await slotNames(userId)).filter(isDraftSlot);
      const stored = await Promise.all(
        names.map((name) => slot(userId, name, draft).read()),
      );
      const { byFriend, unsaved } = store.getState();
      const all = [...stored, ...unsaved.map((id) => byFriend[id])].filter(
        (one) => one !== undefined,
      );
      store.setState({
        byFriend: Object.fromEntries(all.map((one) => [one.to.userId, one])),
      });
    },

    write(to: Person, body: string) {
      const started = store.getState().byFriend[to.userId] ?? {
        letterId: randomId(),
        to: person.parse(to),
      };
      return put(to.userId, body ? { ...started, body } : undefined);
    },

    /** A letter has left under this draft's id. Any text but `sentBody` stays, as a new letter. */
    retire(friendId: string, sentBody?: string) {
      const kept = store.getState().byFriend[friendId];
      return put(
        friendId,
        kept && kept.body !== sentBody
          ? { ...kept, letterId: randomId() }
          : undefined,
      );
    },
  };
}

export type Drafts = ReturnType<typeof createDrafts>;
