import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import type { SignInResult } from '@/api/generated/schema';
import { getSession, useProfile } from '@/auth/sessionStore';
import { startLinkSession, useVerifyLink } from '@/auth/signIn';

const INCOMPLETE_LINK_MESSAGE = 'This link is incomplete. Open it again from the email.';

type LinkSignIn =
  | { status: 'verifying' }
  | { status: 'failed'; message: string }
  | { status: 'conflict'; session: SignInResult; currentEmail: string };

function getLinkErrorMessage(error: unknown): string {
  return getErrorCode(error) === 'invalid_input' ? INCOMPLETE_LINK_MESSAGE : getErrorMessage(error);
}

/**
 * Signs in with a link's token, unless another account is signed in. Only the server knows whose
 * link it is, so the token is spent before the reader is asked. Without a session, a failure
 * leads to Welcome.
 */
export function useLinkSignIn(token: string): LinkSignIn {
  const navigation = useNavigation();
  const profile = useProfile();
  const { mutate, data: session, error } = useVerifyLink();
  const startedSessionRef = useRef<SignInResult>(undefined);
  const isSignedIn = profile !== null;
  const hasConflict = profile && session && profile.id !== session.profile.id;

  useEffect(() => mutate(token), [mutate, token]);

  useEffect(() => {
    if (!session || hasConflict || startedSessionRef.current === session) return;
    startedSessionRef.current = session;
    // After a conflict, the reader's confirmation may have started it.
    if (getSession()?.token !== session.token) startLinkSession(session);
  }, [session, hasConflict]);

  useEffect(() => {
    if (!error || isSignedIn) return;
    navigation.dispatch(StackActions.popTo('Welcome', { linkError: getLinkErrorMessage(error) }));
  }, [navigation, error, isSignedIn]);

  if (hasConflict) return { status: 'conflict', session, currentEmail: profile.email };
  if (error && isSignedIn) return { status: 'failed', message: getLinkErrorMessage(error) };
  return { status: 'verifying' };
}
