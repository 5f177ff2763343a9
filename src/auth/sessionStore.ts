import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Profile, SignInResult } from '@/api/generated/schema';
import type { Cleanup } from '@/lib/combineCleanups';

import { pendingActionSchema, type PendingAction } from './pendingAction';

const sessionSchema: z.ZodType<SignInResult> = z.object({
  token: z.string().min(1),
  profile: z.object({
    id: z.string(),
    email: z.string(),
    created_at: z.string(),
    is_premium: z.boolean(),
    premium_expires_at: z.string().nullable(),
    default_category: z.enum(['fiction', 'nonfiction']),
    has_password: z.boolean(),
    taste_reset_at: z.string().nullable(),
  }),
});

const storedStateSchema = z.object({
  session: sessionSchema.nullable().catch(null),
  isGuest: z.boolean().catch(false),
  pendingAction: pendingActionSchema.nullable().catch(null),
  /** The address whose sign-in link was requested in order to choose a new password. */
  passwordResetEmail: z.string().nullable().catch(null),
});

type StoredState = z.infer<typeof storedStateSchema>;

export interface SignIn {
  shouldOfferPassword: boolean;
  /** The book of the guest's pending action. */
  returnBookId: string | null;
}

interface SessionState extends StoredState {
  /** The server ended the last session. */
  hasExpired: boolean;
  /** When this process started the session from a link, in epoch milliseconds. */
  linkVerifiedAt: number | null;
  /** Set by a sign-in until the navigator has routed the reader. */
  lastSignIn: SignIn | null;
}

const SIGNED_OUT_STATE: SessionState = {
  session: null,
  isGuest: false,
  pendingAction: null,
  passwordResetEmail: null,
  hasExpired: false,
  linkVerifiedAt: null,
  lastSignIn: null,
};

export const useSessionStore = create<SessionState>()(
  persist(() => SIGNED_OUT_STATE, {
    name: 'tercet.session',
    storage: createJSONStorage<StoredState>(() => AsyncStorage),
    skipHydration: true,
    partialize: ({ session, isGuest, pendingAction, passwordResetEmail }) => ({
      session,
      isGuest,
      pendingAction,
      passwordResetEmail,
    }),
    merge: (stored) => ({ ...SIGNED_OUT_STATE, ...storedStateSchema.safeParse(stored).data }),
  }),
);

export function getSession(): SignInResult | null {
  return useSessionStore.getState().session;
}

export function isSignedIn(): boolean {
  return getSession() !== null;
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.session !== null);
}

/** True when the reader is neither signed in nor browsing as a guest. */
export function useIsSignedOut(): boolean {
  return useSessionStore(({ session, isGuest }) => !session && !isGuest);
}

export function useProfile(): Profile | null {
  return useSessionStore((state) => state.session?.profile ?? null);
}

/** Calls `listener` after each sign-in and sign-out. */
export function subscribeToSessionChange(listener: () => void): Cleanup {
  return useSessionStore.subscribe((state, previous) => {
    if (state.session?.token !== previous.session?.token) listener();
  });
}

export function startSession(session: SignInResult, method: 'link' | 'password'): void {
  const { email, has_password } = session.profile;
  useSessionStore.setState(({ pendingAction, passwordResetEmail }) => ({
    session,
    isGuest: false,
    hasExpired: false,
    passwordResetEmail: null,
    linkVerifiedAt: method === 'link' ? Date.now() : null,
    lastSignIn: {
      shouldOfferPassword: method === 'link' && (!has_password || passwordResetEmail === email),
      returnBookId: pendingAction?.book.id ?? null,
    },
  }));
}

export function endSession({ hasExpired }: { hasExpired: boolean }): void {
  useSessionStore.setState({ ...SIGNED_OUT_STATE, hasExpired });
}

export function updateProfile(changes: Partial<Profile>): void {
  useSessionStore.setState(({ session }) => ({
    session: session && { ...session, profile: { ...session.profile, ...changes } },
  }));
}

export function clearLastSignIn(): void {
  useSessionStore.setState({ lastSignIn: null });
}

export function continueAsGuest(): void {
  useSessionStore.setState({ isGuest: true, pendingAction: null, hasExpired: false });
}

export function setPasswordResetEmail(passwordResetEmail: string | null): void {
  useSessionStore.setState({ passwordResetEmail });
}

export function setPendingAction(pendingAction: PendingAction | null): void {
  useSessionStore.setState({ pendingAction });
}
