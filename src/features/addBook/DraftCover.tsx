import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { Cover } from '@/components/cover/Cover';
import type { CoverDesign } from '@/components/cover/coverDesign';
import { COVER_PALETTES } from '@/theme/coverPalettes';

import type { AddBookValues } from './addBookSchema';

const COVER_WIDTH = 56;
const DESIGN: CoverDesign = { palette: COVER_PALETTES.violet, pattern: 'waves' };

/** An illustration that follows the title as it is typed. */
export function DraftCover({ control }: { control: Control<AddBookValues> }): ReactElement {
  const [title, category] = useWatch({ control, name: ['title', 'category'] });
  const book = {
    id: 'draft',
    title: title.trim() || 'Your book',
    authors: [],
    categories: [],
    is_fiction: category === 'fiction',
  };
  return <Cover book={book} design={DESIGN} width={COVER_WIDTH} />;
}
