import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Category, RecommendationSet } from '@/api/generated/schema';
import { IconButton } from '@/components/IconButton';
import { formatSetShareText } from '@/features/sharing/shareText';
import { useShare } from '@/features/sharing/useShare';
import { useLibraryStore } from '@/offline/libraryStore';

interface TonightActionsProps {
  category: Category;
  set: RecommendationSet | null;
}

export function TonightActions({ category, set }: TonightActionsProps): ReactElement {
  const navigation = useNavigation();
  const share = useShare('set_shared');
  const items = useLibraryStore(
    useShallow(
      ({ library }) => set?.items.filter(({ book }) => !library[book.id]?.dismissed) ?? [],
    ),
  );
  return (
    <>
      <IconButton
        icon={Zap}
        accessibilityLabel="Book Burst"
        onPress={() => navigation.navigate('Burst', { category })}
      />
      <IconButton
        icon={Share}
        accessibilityLabel="Share this set"
        isDisabled={items.length === 0}
        onPress={() => share(formatSetShareText({ items }))}
      />
    </>
  );
}
