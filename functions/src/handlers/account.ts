import { signedInCall } from '../callable';
import { eraseAccount, markDeleted } from '../store/deletion';
import { createMember } from '../store/members';

export const createProfile = signedInCall(
  'createProfile',
  async (profile, callerId) => {
    await createMember(callerId, profile);
    return {};
  },
);

export const deleteAccount = signedInCall(
  'deleteAccount',
  async (_confirmed, callerId) => {
    await markDeleted(callerId);
    await eraseAccount(callerId);
    return {};
  },
  { timeoutSeconds: 540 },
);
