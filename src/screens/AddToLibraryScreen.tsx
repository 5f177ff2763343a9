import FileUp from 'lucide-react-native/icons/file-up';
import PenLine from 'lucide-react-native/icons/pen-line';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { SheetContent } from '@/components/SheetContent';
import type { RootScreenProps } from '@/navigation/types';
import { useCloseRoute } from '@/navigation/useCloseRoute';

export function AddToLibraryScreen({ navigation }: RootScreenProps<'AddToLibrary'>): ReactElement {
  const closeSheet = useCloseRoute();
  return (
    <SheetContent title="Add books" onClose={closeSheet}>
      <SettingsGroup>
        <SettingsRow
          icon={Search}
          label="Search"
          description="Find a book by title or author"
          onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}
        />
        <SettingsRow
          icon={PenLine}
          label="Add it yourself"
          description="For a book that Tercet doesn't have"
          onPress={() => navigation.replace('AddBook')}
        />
        <SettingsRow
          icon={FileUp}
          label="Import"
          description="From Goodreads or StoryGraph"
          onPress={() => navigation.replace('Import')}
        />
      </SettingsGroup>
    </SheetContent>
  );
}
