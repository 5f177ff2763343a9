import { useNavigation } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import type { Category } from '@/api/generated/schema';
import { EmptyState } from '@/components/EmptyState';
import { ImportOffer } from '@/features/burst/ImportOffer';
import { formatMissingBooks } from '@/features/burst/formatMissingBooks';
import { MIN_HISTORY_COUNT, useLibraryList } from '@/offline/useLibrary';

interface BurstPromptProps {
  category: Category;
  missingCount: number;
}

export function BurstPrompt({ category, missingCount }: BurstPromptProps): ReactElement {
  const navigation = useNavigation();
  const books = useLibraryList('history').map(({ book }) => book);
  const hasStarted = missingCount < MIN_HISTORY_COUNT;
  return (
    <EmptyState
      isCompact
      books={books}
      title={hasStarted ? 'Almost there' : 'What have you loved?'}
      message={formatMissingBooks(missingCount)}
      action={{
        label: hasStarted ? 'Continue Book Burst' : 'Start Book Burst',
        icon: Zap,
        onPress: () => navigation.navigate('Burst', { category }),
      }}
    >
      <ImportOffer />
    </EmptyState>
  );
}
