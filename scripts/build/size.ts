import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

export const PHONE_BUDGET_MB = 8.63;

/** What ships: source maps stay with the operator. */
export async function megabytesIn(folder: string) {
  const entries = await Promise.all(
    (await readdir(folder, { recursive: true }))
      .filter((name) => !name.endsWith('.map'))
      .map((name) => stat(path.join(folder, name))),
  );
  return (
    entries.reduce(
      (total, entry) => total + (entry.isFile() ? entry.size : 0),
      0,
    ) / 1e6
  );
}
