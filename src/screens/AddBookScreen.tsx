import type { ReactElement } from 'react';

import { AddBookForm } from '@/features/addBook/AddBookForm';
import type { RootScreenProps } from '@/navigation/types';
import { useCloseRoute } from '@/navigation/useCloseRoute';

export function AddBookScreen({ route }: RootScreenProps<'AddBook'>): ReactElement {
  const closeSheet = useCloseRoute();
  return <AddBookForm {...route.params} onClose={closeSheet} />;
}
