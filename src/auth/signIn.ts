import { noop, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { request } from '@/api/client';
import type { Credentials } from '@/api/generated/schema';

import { endSession, isSignedIn, startSession } from './sessionStore';

export function useSendMagicLink(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (email) => request('post /auth/magic-link', { body: { email }, isAnonymous: true }),
  });
}

export function useSignInWithLink(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (token) => {
      const session = await request('post /auth/verify', { body: { token }, isAnonymous: true });
      // A link can be opened during another session.
      if (isSignedIn()) revokeSession();
      startSession(session, 'link');
    },
  });
}

export function useSignInWithPassword(): UseMutationResult<void, Error, Credentials> {
  return useMutation({
    mutationFn: async (body) => {
      startSession(await request('post /auth/password', { body, isAnonymous: true }), 'password');
    },
  });
}

/** Takes effect at once, also offline. Unsent writes stay queued for the profile's next sign-in. */
export function signOut(): void {
  revokeSession();
  endSession({ hasExpired: false });
}

function revokeSession(): void {
  request('post /auth/signout', {}).catch(noop);
}
