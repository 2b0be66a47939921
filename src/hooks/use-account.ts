import { useMutation } from '@tanstack/react-query';
import type { Input } from '@/domain/api';
import type { Profile } from '@/domain/models';
import { SECOND } from '@/domain/time';
import { within } from '@/src/lib/async';
import { holdsToken, releaseToken } from '@/src/services/alerts/push-gateway';
import { call } from '@/src/services/api';
import { askDatabase } from '@/src/services/firebase';
import { endSession } from '@/src/services/session';
import { useMember } from './use-member';

export function useUpdateProfile() {
  const { userId } = useMember();
  return useMutation({
    mutationFn: (fields: Partial<Omit<Profile, 'handle'>>) =>
      askDatabase((database) => database.updateProfile(userId, fields)),
  });
}

export function useSignOut() {
  const member = useMember();
  // Signing out must work offline too. A token left behind only causes unread notices.
  const release = () =>
    within(3 * SECOND, releaseToken(member.userId)).catch(() => {});
  return useMutation({
    mutationFn: async () =>
      endSession((await holdsToken(member)) ? release : undefined),
  });
}

export const useDeleteAccount = () =>
  useMutation({
    mutationFn: (confirmation: Input<'deleteAccount'>) =>
      call('deleteAccount', confirmation),
    onSuccess: () => endSession(),
  });
