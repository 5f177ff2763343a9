import { noop, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { httpClient, request } from '@/api/client';
import type { Credentials, SignInResult } from '@/api/generated/schema';

import { endSession, getSession, setPasswordResetEmail, startSession } from './sessionStore';

export interface LinkRequest {
  email: string;
  /** Opening the link then leads to the choice of a new password. */
  isPasswordReset: boolean;
}

export function useSendMagicLink(): UseMutationResult<void, Error, LinkRequest> {
  return useMutation({
    mutationFn: async ({ email, isPasswordReset }) => {
      await request('post /auth/magic-link', { body: { email }, isAnonymous: true });
      setPasswordResetEmail(isPasswordReset ? email : null);
    },
  });
}

/** Exchanges a link's token for a session. Pass it to `startLinkSession` or `revokeSession`. */
export function useVerifyLink(): UseMutationResult<SignInResult, Error, string> {
  return useMutation({
    mutationFn: (token) => request('post /auth/verify', { body: { token }, isAnonymous: true }),
  });
}

/** Replaces the current session, if there is one. */
export function startLinkSession(session: SignInResult): void {
  revokeCurrentSession();
  startSession(session, 'link');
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
  revokeCurrentSession();
  endSession({ hasExpired: false });
}

export function revokeSession({ token }: SignInResult): void {
  // Not `request`, which can send only the current session's token.
  const headers = { Authorization: `Bearer ${token}` };
  httpClient.post('/auth/signout', undefined, { headers }).catch(noop);
}

function revokeCurrentSession(): void {
  const session = getSession();
  if (session) revokeSession(session);
}
