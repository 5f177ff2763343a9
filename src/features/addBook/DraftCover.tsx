import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { Cover } from '@/components/cover/Cover';

import type { AddBookValues } from './addBookSchema';

const COVER_WIDTH = 56;

/** The cover that the book will have, updated as its fields are typed. */
export function DraftCover({ control }: { control: Control<AddBookValues> }): ReactElement {
  const [title, author, category] = useWatch({ control, name: ['title', 'author', 'category'] });
  const book = {
    title: title.trim() || 'Your book',
    authors: [author.trim()],
    categories: [],
    is_fiction: category === 'fiction',
  };
  return <Cover book={book} width={COVER_WIDTH} />;
}
