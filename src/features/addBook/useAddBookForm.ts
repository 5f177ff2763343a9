import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm, type Control, type UseFormSetFocus } from 'react-hook-form';

import { getErrorMessage } from '@/api/errors';
import { useCreateOwnBook } from '@/api/hooks/useBook';
import { useProfile } from '@/auth/sessionStore';
import { showToast } from '@/components/toast/toastStore';
import { useBookActions } from '@/features/records/useBookActions';

import { clearDrafts, getDraft, setDraft } from './addBookDraft';
import { addBookSchema, type AddBookValues } from './addBookSchema';

export interface AddBookOptions {
  title?: string;
  author?: string;
  onClose: () => void;
}

interface AddBookFormState {
  control: Control<AddBookValues>;
  setFocus: UseFormSetFocus<AddBookValues>;
  isSubmitting: boolean;
  errorMessage: string | null;
  submitForm: () => void;
}

export function useAddBookForm({
  title = '',
  author = '',
  onClose,
}: AddBookOptions): AddBookFormState {
  const category = useProfile()?.default_category ?? 'fiction';
  const navigation = useNavigation();
  const actions = useBookActions();
  const createBook = useCreateOwnBook();
  const draftKey = JSON.stringify([title, author]);
  const { control, handleSubmit, setFocus, subscribe, formState } = useForm<AddBookValues>({
    resolver: zodResolver(addBookSchema),
    defaultValues: getDraft(draftKey) ?? { title, author, category, list: 'history' },
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => setDraft(draftKey, values),
      }),
    [subscribe, draftKey],
  );

  function reportBackgroundFailure(error: unknown): void {
    if (navigation.isFocused()) return;
    showToast({ message: `Couldn't add your book. ${getErrorMessage(error)}`, tone: 'error' });
  }

  // Awaited rather than passed as `onSuccess`, which is skipped if the sheet has closed meanwhile.
  async function addBook({ list, ...newBook }: AddBookValues): Promise<void> {
    const book = await createBook.mutateAsync(newBook).catch(reportBackgroundFailure);
    if (!book) return;
    if (list === 'history') actions.markRead(book);
    else actions.save(book);
    showToast({ message: `Added “${book.title}” to ${list === 'history' ? 'Read' : 'Saved'}` });
    clearDrafts();
    onClose();
  }

  return {
    control,
    setFocus,
    isSubmitting: formState.isSubmitting,
    errorMessage: createBook.error && getErrorMessage(createBook.error),
    submitForm: () => void handleSubmit(addBook)(),
  };
}
