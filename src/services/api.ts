import { api, type CallName, type Input, type Output } from '@/domain/api';
import { askServer } from './firebase';

/** Calls a function. Rejects with a `Refusal`, or with another error when no answer came. */
export async function call<Name extends CallName>(
  name: Name,
  input: Input<Name>,
): Promise<Output<Name>> {
  const reply = await askServer((server) => server.invoke(name, input));
  return api[name].output.parse(reply) as Output<Name>;
}

export type Mailbox = Omit<Output<'getMailbox'>, 'cursor'>;

/** Every page of it, because alerts must know of each letter under way. */
export async function fetchMailbox(cursor?: string): Promise<Mailbox> {
  const { cursor: next, ...page } = await call('getMailbox', { cursor });
  if (!next) return page;
  const rest = await fetchMailbox(next);
  return {
    now: page.now,
    incoming: [...page.incoming, ...rest.incoming],
    outgoing: [...page.outgoing, ...rest.outgoing],
  };
}
