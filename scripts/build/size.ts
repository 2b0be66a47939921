import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

/** The size of the baseline app's export, which ours must not pass. */
export const PHONE_BUDGET_MB = 8.63;

export async function megabytesIn(folder: string) {
  const entries = await Promise.all(
    (await readdir(folder, { recursive: true })).map((name) =>
      stat(path.join(folder, name)),
    ),
  );
  return (
    entries.reduce(
      (total, entry) => total + (entry.isFile() ? entry.size : 0),
      0,
    ) / 1e6
  );
}
