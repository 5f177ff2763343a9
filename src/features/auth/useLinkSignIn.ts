import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import type { SignInResult } from '@/api/generated/schema';
import { getSession, isSignedIn, useProfile } from '@/auth/sessionStore';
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

  useEffect(() => {
    mutate(token, {
      onSuccess: (linkSession) => {
        const current = getSession();
        if (!current || current.profile.id === linkSession.profile.id) {
          startLinkSession(linkSession);
        }
      },
      onError: (linkError) => {
        if (isSignedIn()) return;
        navigation.dispatch(
          StackActions.popTo('Welcome', { linkError: getLinkErrorMessage(linkError) }),
        );
      },
    });
  }, [mutate, navigation, token]);

  if (profile && error) return { status: 'failed', message: getLinkErrorMessage(error) };
  if (profile && session && profile.id !== session.profile.id) {
    return { status: 'conflict', session, currentEmail: profile.email };
  }
  return { status: 'verifying' };
}
