import type { NavigationState, PartialRoute, Route } from '@react-navigation/native';

import type { SignIn } from '@/auth/sessionStore';

type StackRoute = PartialRoute<Route<string>>;

/** Returns the root stack, bottom first. Closing a screen uncovers the next step. */
export function getRoutesAfterSignIn(
  { returnBookId, shouldOfferPassword }: SignIn,
  needsBurst: boolean,
  currentState: NavigationState,
): StackRoute[] {
  const routes: StackRoute[] = [];
  if (returnBookId) {
    // Reusing the key keeps the guest's search. Every other sign-in starts from new screens.
    const guestTabs = currentState.routes.find(({ name }) => name === 'Tabs');
    routes.push((guestTabs as StackRoute | undefined) ?? { name: 'Tabs' });
    routes.push({ name: 'BookDetail', params: { bookId: returnBookId } });
  } else {
    routes.push({ name: 'Tabs' });
    if (needsBurst) routes.push({ name: 'Burst' });
  }
  if (shouldOfferPassword) routes.push({ name: 'Password', params: { isOffer: true } });
  return routes;
}
