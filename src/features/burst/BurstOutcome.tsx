import BookCheck from 'lucide-react-native/icons/book-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { getErrorMessage, isUnreachableError } from '@/api/errors';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { CATEGORY_LABELS, getOtherCategory } from '@/lib/categories';
import { useMissingHistoryCount } from '@/offline/useLibrary';

import { listAddedBooks } from './burstSession';
import { formatMissingBooks } from './formatMissingBooks';
import { ImportOffer } from './ImportOffer';
import type { Burst } from './useBurst';

interface BurstOutcomeProps {
  burst: Burst;
  onFinish: () => void;
}

/** Takes the place of the deck when there is no card to show. */
export function BurstOutcome({ burst, onFinish }: BurstOutcomeProps): ReactElement {
  const { status, error, category, retry, setCategory } = burst;

  if (status === 'complete') return <BurstSummary burst={burst} onFinish={onFinish} />;
  if (status === 'exhausted') {
    const otherCategory = getOtherCategory(category);
    return (
      <EmptyState
        icon={BookCheck}
        title="No more cards"
        message={`You've been through all our ${CATEGORY_LABELS[category].toLowerCase()} cards for now.`}
        action={{
          label: `Try ${CATEGORY_LABELS[otherCategory].toLowerCase()}`,
          onPress: () => setCategory(otherCategory),
        }}
      >
        <Button variant="ghost" label="Go to Tonight" onPress={onFinish} />
      </EmptyState>
    );
  }
  if (isUnreachableError(error)) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title="You're offline"
        message="New cards arrive when you reconnect."
        action={{ label: 'Retry', onPress: retry }}
      />
    );
  }
  return (
    <ErrorState title="Couldn't load the cards" message={getErrorMessage(error)} onRetry={retry} />
  );
}

function BurstSummary({ burst: { results, restart }, onFinish }: BurstOutcomeProps): ReactElement {
  const missingCount = useMissingHistoryCount() ?? 0;
  const addedBooks = listAddedBooks(results);

  if (missingCount > 0) {
    return (
      <EmptyState
        books={addedBooks}
        title="A few more to go"
        message={formatMissingBooks(missingCount)}
        action={{ label: 'Keep going', onPress: restart }}
      >
        <ImportOffer />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      books={addedBooks}
      title="Burst complete"
      message="Every answer makes your next three books a better fit."
      action={{ label: "See tonight's books", onPress: onFinish }}
    >
      <Button variant="ghost" label="Keep going" onPress={restart} />
    </EmptyState>
  );
}
