import type { ReactElement } from 'react';

import { AddBookForm } from '@/features/addBook/AddBookForm';
import type { RootScreenProps } from '@/navigation/types';
import { useCloseSheet } from '@/navigation/useCloseSheet';

export function AddBookScreen({ route }: RootScreenProps<'AddBook'>): ReactElement {
  const closeSheet = useCloseSheet();
  return <AddBookForm {...route.params} onClose={closeSheet} />;
}
