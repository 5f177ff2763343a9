import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Category } from '@/api/generated/schema';

/* eslint-disable @typescript-eslint/consistent-type-definitions -- React Navigation requires type aliases. */
export type LibraryTabParamList = {
  Saved: undefined;
  Read: undefined;
  Dismissed: undefined;
};

export type TabParamList = {
  Tonight: { category?: Category } | undefined;
  Search: undefined;
  Library: NavigatorScreenParams<LibraryTabParamList> | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: { linkError?: string } | undefined;
  /** A truncated deep link has no token. */
  VerifyLink: { token?: string } | undefined;
  /** `isOffer` marks the optional step after a sign-in by link. */
  Password: { isOffer: boolean } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Burst: { category?: Category } | undefined;
  BookDetail: { bookId: string };
  AuthorSearch: { author: string };
  Paywall: undefined;
  Import: undefined;
  Taste: undefined;
  TasteBooks: { category: Category; kind: 'subject' | 'author'; name: string };
  MarkRead: { bookId: string };
  AddBook: { title?: string; author?: string } | undefined;
  AddToLibrary: undefined;
  ConfirmSignOut: undefined;
  ConfirmClearTaste: undefined;
  ConfirmDeleteAccount: undefined;
};
/* eslint-enable @typescript-eslint/consistent-type-definitions */

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- Types useNavigation everywhere.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
