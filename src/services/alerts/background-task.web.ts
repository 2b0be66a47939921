import type * as phone from './background-task';

/** A closed tab runs nothing. */
export const keepLookingInBackground: typeof phone.keepLookingInBackground =
  () => Promise.resolve();
