import * as z from '@/domain/zod';
import { api, changeMarks } from '@/domain/api';
import { slot } from './device/storage';

// Android allows 2 MB a row and 6 MB in all. At three bytes a unit, the three
// big rows stay under 3.6 MB together, which leaves room for drafts.
const ROW_UNITS = 400_000;

/** Hands out one row's room: each list gets as many of its first items as still fit. */
function rowBudget() {
  let left = ROW_UNITS;
  return <Item>(items: Item[]) => {
    const overflow = items.findIndex(
      (item) => (left -= JSON.stringify(item).length + 1) < 0,
    );
    return overflow < 0 ? items : items.slice(0, overflow);
  };
}

type Fit = ReturnType<typeof rowBudget>;

const row = <Value>(
  name: string,
  schema: z.ZodMiniType<Value>,
  trim: (value: Value, fit: Fit) => Value,
) => ({
  read: (userId: string) => slot(userId, name, schema).read(),
  async write(userId: string, value: unknown) {
    const place = slot(userId, name, schema);
    // An outdated copy could hold letters that have since been deleted.
    if (!(await place.write(trim(value as Value, rowBudget()))))
      await place.clear();
  },
});

const trailPages = z.object({
  pages: z.array(api.getTrail.output),
  pageParams: z.array(z.nullable(z.string())),
});

/** What is kept on the device for a start with no network. */
export const cache = {
  mailbox: row(
    'mailbox',
    api.getMailbox.output,
    ({ now, incoming, outgoing }, fit) => ({
      now,
      incoming: fit(incoming),
      outgoing: fit(outgoing),
    }),
  ),
  trail: row('trail', trailPages, ({ pages, pageParams }, fit) => {
    const kept = fit(pages);
    return { pages: kept, pageParams: pageParams.slice(0, kept.length) };
  }),
  connections: row('connections', api.listConnections.output, (lists, fit) => ({
    incoming: fit(lists.incoming),
    friends: fit(lists.friends),
    sent: fit(lists.sent),
    blocked: fit(lists.blocked),
  })),
  marks: row('marks', changeMarks, (marks) => marks),
};
