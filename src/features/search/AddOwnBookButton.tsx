import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useIsSignedIn } from '@/auth/sessionStore';
import { Button } from '@/components/Button';

import type { BookSearch } from './recentSearchStore';

export function AddOwnBookButton({ search }: { search: BookSearch }): ReactElement {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  return (
    <Button
      label={isSignedIn ? 'Add it yourself' : 'Sign in to add it yourself'}
      icon={Plus}
      variant="ghost"
      onPress={() =>
        isSignedIn
          ? navigation.navigate('AddBook', { [search.by]: search.query })
          : navigation.navigate('Welcome')
      }
    />
  );
}
