import { EMPTY_LEDGER, ledger, type Ledger } from '@/domain/alerts';
import { slot } from '../device/storage';

const ledgerSlot = (userId: string) => slot(userId, 'alerts', ledger);

/** Stands in while the device's storage is full, or every run would repeat its alerts. */
const unsaved = new Map<string, Ledger>();

export const readLedger = async (userId: string) =>
  unsaved.get(userId) ?? (await ledgerSlot(userId).read()) ?? EMPTY_LEDGER;

export async function writeLedger(userId: string, next: Ledger) {
  if (await ledgerSlot(userId).write(next)) unsaved.delete(userId);
  else unsaved.set(userId, next);
}
