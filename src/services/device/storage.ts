import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from '@/domain/zod';

const prefixOf = (owner: string) => `slow-letter/v1/${owner}/`;

export interface Slot<Value> {
  /** Undefined when the value is missing or damaged. */
  read(): Promise<Value | undefined>;
  /** False when the device refused, as it does when full. */
  write(value: Value): Promise<boolean>;
  clear(): Promise<boolean>;
}

const succeeded = (work: Promise<void>) =>
  work.then(
    () => true,
    () => false,
  );

/** One stored value. The owner is a user id, or `device` for what belongs to no account. */
export function slot<Value>(
  owner: string,
  name: string,
  schema: z.ZodMiniType<Value>,
): Slot<Value> {
  const key = prefixOf(owner) + name;
  return {
    read: () =>
      AsyncStorage.getItem(key)
        .then((json) =>
          json === null ? undefined : schema.parse(JSON.parse(json)),
        )
        .catch(() => undefined),
    write: (value) =>
      succeeded(AsyncStorage.setItem(key, JSON.stringify(value))),
    clear: () => succeeded(AsyncStorage.removeItem(key)),
  };
}

export async function slotNames(owner: string) {
  const prefix = prefixOf(owner);
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  return keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}

export async function wipe(
  owner: string,
  spare: (name: string) => boolean = () => false,
) {
  const doomed = (await slotNames(owner)).filter((name) => !spare(name));
  return succeeded(
    AsyncStorage.multiRemove(doomed.map((name) => prefixOf(owner) + name)),
  );
}
