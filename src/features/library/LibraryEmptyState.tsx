import { useNavigation } from '@react-navigation/native';
import BookX from 'lucide-react-native/icons/book-x';
import Search from 'lucide-react-native/icons/search';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { ListName } from '@/offline/libraryWrite';

const CONTENT: Record<ListName, ComponentProps<typeof EmptyState>> = {
  saved: {
    title: 'Nothing saved yet',
    message: 'Save the books that catch your eye, and they will wait for you here.',
  },
  history: {
    title: 'No books read yet',
    message: "Every book you've finished makes your next three picks better.",
  },
  dismissed: {
    icon: BookX,
    title: 'Nothing dismissed',
    message: "Books that aren't for you end up here, and out of your picks.",
  },
};

export function LibraryEmptyState({ list }: { list: ListName }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...CONTENT[list]}
      isCompact
      action={{
        label: 'Search for a book',
        icon: Search,
        onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
      }}
    >
      {list !== 'dismissed' && (
        <Button
          label="Import your books"
          variant="ghost"
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </EmptyState>
  );
}
