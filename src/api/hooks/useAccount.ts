import { queryOptions, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { endSession, getSession, isSignedIn, updateProfile } from '@/auth/sessionStore';
import { deleteQueue } from '@/offline/writeQueueStore';

import { request } from '../client';
import type { PasswordUpdate, Profile, ProfileUpdate } from '../generated/schema';
import { queryClient } from '../queryClient';
import { queryKeys } from '../queryKeys';

/** Keeps the session's profile current. Screens read it with `useProfile`. */
export const profileQuery = queryOptions({
  queryKey: queryKeys.profile,
  enabled: isSignedIn,
  queryFn: async ({ signal }) => {
    const profile = await request('get /account', { signal });
    updateProfile(profile);
    return profile;
  },
});

/** Stores the result of a change, and cancels a refresh that would overwrite it with older data. */
export function commitProfile(changes: Partial<Profile>): void {
  void queryClient.cancelQueries({ queryKey: queryKeys.profile });
  updateProfile(changes);
}

export function useUpdateProfile(): UseMutationResult<Profile, Error, ProfileUpdate> {
  return useMutation({
    mutationFn: (body) => request('patch /account', { body }),
    // Updates in one scope run in order, so the reader's last choice is the one that is stored.
    scope: { id: 'profile' },
    onSuccess: (profile) => commitProfile(profile),
  });
}

export function useSetPassword(): UseMutationResult<void, Error, PasswordUpdate> {
  return useMutation({
    mutationFn: (body) => request('put /account/password', { body }),
    onSuccess: () => commitProfile({ has_password: true }),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const profileId = getSession()?.profile.id;
      await request('delete /account', {});
      if (profileId) deleteQueue(profileId);
      endSession({ hasExpired: false });
    },
  });
}
