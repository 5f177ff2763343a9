import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { Category } from '@/api/generated/schema';
import { useTaste } from '@/api/hooks/useTaste';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { CATEGORY_LABELS } from '@/lib/categories';
import { useTheme } from '@/theme/ThemeProvider';

import { TasteBars } from './TasteBars';
import { createTasteBars } from './tasteBooks';
import { TasteHero } from './TasteHero';
import { TasteSkeleton } from './TasteSkeleton';
import { useTasteItems } from './useTasteItems';

const MIN_TREND_BOOK_COUNT = 3;

export function CategoryTaste({ category }: { category: Category }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { data: taste, error, refetch } = useTaste();
  const items = useTasteItems();

  if (!taste) {
    if (!error) return <TasteSkeleton />;
    return (
      <Card>
        <ErrorState
          title="Couldn't load your taste"
          message={getErrorMessage(error)}
          onRetry={() => void refetch()}
        />
      </Card>
    );
  }

  const { subjects, authors } = taste[category];
  const subjectBars = createTasteBars(subjects, items, { category, kind: 'subject' });
  const authorBars = createTasteBars(authors, items, { category, kind: 'author' });
  const strongestBar = subjectBars[0] ?? authorBars[0];

  if (!strongestBar) {
    return (
      <Card>
        <EmptyState
          icon={Sparkles}
          title={`No ${CATEGORY_LABELS[category].toLowerCase()} taste yet`}
          message="Tell Tercet about a few books you liked, and your subjects and authors appear here."
          action={{
            label: 'Start Book Burst',
            icon: Zap,
            onPress: () => navigation.navigate('Burst', { category }),
          }}
        />
      </Card>
    );
  }

  const isSparse = strongestBar.bookCount < MIN_TREND_BOOK_COUNT;
  return (
    <>
      <TasteHero
        label={isSparse ? 'Early signs point to' : 'You lean toward'}
        title={strongestBar.tasteKey.name}
        books={strongestBar.books}
      />
      {subjectBars.length > 0 && (
        <TasteBars
          title="Subjects"
          note={
            isSparse
              ? 'This gets sharper with every book you add.'
              : 'Books you loved or rated highly count the most.'
          }
          bars={subjectBars}
          color={colors.chartPrimary}
        />
      )}
      {authorBars.length > 0 && (
        <TasteBars title="Authors" bars={authorBars} color={colors.chartSecondary} />
      )}
    </>
  );
}
