import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl, type Segment } from '@/components/SegmentedControl';
import { formatCount, formatNumber } from '@/lib/formatCount';
import type { LibraryTabParamList } from '@/navigation/types';
import { useIsLibraryLoaded, useLibraryBookCount, useLibraryCount } from '@/offline/useLibrary';

export type LibraryTab = keyof LibraryTabParamList;

interface LibraryHeaderProps {
  tab: LibraryTab;
  isCollapsed: boolean;
  onTabChange: (tab: LibraryTab) => void;
}

export function LibraryHeader({ tab, isCollapsed, onTabChange }: LibraryHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isLoaded = useIsLibraryLoaded();
  const bookCount = useLibraryBookCount();

  function createSegment(value: LibraryTab, count: number): Segment<LibraryTab> {
    return { value, label: isLoaded ? `${value} ${formatNumber(count)}` : value };
  }

  const segments = [
    createSegment('Saved', useLibraryCount('saved')),
    createSegment('Read', useLibraryCount('history')),
    createSegment('Dismissed', useLibraryCount('dismissed')),
  ];

  return (
    <Header
      title="Library"
      label={isLoaded ? formatCount(bookCount, 'book') : 'Your books'}
      isCollapsed={isCollapsed}
      actions={
        <>
          <IconButton
            icon={ChartColumn}
            accessibilityLabel="Your taste"
            onPress={() => navigation.navigate('Taste')}
          />
          <IconButton
            icon={Plus}
            accessibilityLabel="Add books"
            onPress={() => navigation.navigate('AddToLibrary')}
          />
        </>
      }
    >
      <SegmentedControl
        accessibilityLabel="Library lists"
        segments={segments}
        value={tab}
        onChange={onTabChange}
      />
    </Header>
  );
}
