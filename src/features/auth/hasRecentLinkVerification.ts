import { useSessionStore } from '@/auth/sessionStore';

/** For this long after a sign-in by link, the server does not ask for the current password. */
const LINK_VERIFICATION_WINDOW_MS = 15 * 60_000;

export function hasRecentLinkVerification(): boolean {
  const { linkVerifiedAt } = useSessionStore.getState();
  return linkVerifiedAt !== null && Date.now() - linkVerifiedAt < LINK_VERIFICATION_WINDOW_MS;
}
