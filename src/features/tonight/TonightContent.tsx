import { useNavigation } from '@react-navigation/native';
import MoonStar from 'lucide-react-native/icons/moon-star';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { Category } from '@/api/generated/schema';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { CATEGORY_LABELS, getOtherCategory } from '@/lib/categories';

import { BurstPrompt } from './BurstPrompt';
import { SetSkeleton, SetView } from './SetView';
import type { Tonight } from './useTonight';

interface TonightContentProps {
  tonight: Tonight;
  category: Category;
  onCategoryChange: (category: Category) => void;
}

export function TonightContent({
  tonight: { state, isGenerating, requestNewSet, refresh },
  category,
  onCategoryChange,
}: TonightContentProps): ReactElement {
  const navigation = useNavigation();
  const categoryName = CATEGORY_LABELS[category].toLowerCase();
  const otherCategory = getOtherCategory(category);
  const retry = (): void => void refresh();

  switch (state.status) {
    case 'ready':
      return (
        <SetView
          key={category}
          set={state.set}
          remainingSetCount={state.remainingSetCount}
          isGenerating={isGenerating}
          onNewSet={requestNewSet}
        />
      );
    case 'loading':
      return <SetSkeleton />;
    case 'historyTooShort':
      return <BurstPrompt category={category} missingCount={state.missingCount} />;
    case 'limitReached':
      return (
        <EmptyState
          icon={MoonStar}
          title="New sets at midnight"
          message={`You've had today's free ${categoryName} sets. Premium has no daily limit.`}
          action={{ label: 'See Premium', onPress: () => navigation.navigate('Paywall') }}
        />
      );
    case 'noCandidates':
      return (
        <EmptyState
          icon={SearchX}
          title="You've seen it all"
          message={`There aren't enough new ${categoryName} books for a set right now.`}
          action={{
            label: `Try ${CATEGORY_LABELS[otherCategory].toLowerCase()}`,
            onPress: () => onCategoryChange(otherCategory),
          }}
        />
      );
    case 'offline':
      return (
        <EmptyState
          icon={WifiOff}
          tone="warning"
          title="You're offline"
          message={`Reconnect to get your ${categoryName} picks.`}
          action={{ label: 'Retry', onPress: retry }}
        />
      );
    case 'error':
      return (
        <ErrorState
          title="Couldn't load your books"
          message={getErrorMessage(state.error)}
          onRetry={retry}
        />
      );
  }
}
