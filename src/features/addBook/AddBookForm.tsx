import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import { SheetContent } from '@/components/SheetContent';
import { TextField } from '@/components/TextField';
import { CATEGORY_SEGMENTS } from '@/lib/categories';
import { spacing } from '@/theme/tokens';

import { ChoiceRow } from './ChoiceRow';
import { DraftCover } from './DraftCover';
import { useAddBookForm, type AddBookOptions } from './useAddBookForm';

const LIST_OPTIONS = [
  { value: 'history', label: 'Read' },
  { value: 'saved', label: 'Saved' },
] as const;

export function AddBookForm(options: AddBookOptions): ReactElement {
  const { control, setFocus, isSubmitting, errorMessage, submitForm } = useAddBookForm(options);
  return (
    <SheetContent
      title="Add a book"
      subtitle="Only you will see it."
      leading={<DraftCover control={control} />}
      onClose={options.onClose}
    >
      <View style={styles.fields}>
        <Controller
          control={control}
          name="title"
          render={({ field: { ref, value, onChange, onBlur }, fieldState: { error } }) => (
            <TextField
              ref={ref}
              label="Title"
              value={value}
              error={error?.message}
              autoCapitalize="words"
              enterKeyHint="next"
              submitBehavior="submit"
              onChangeText={onChange}
              onBlur={onBlur}
              onSubmitEditing={() => setFocus('author')}
            />
          )}
        />
        <Controller
          control={control}
          name="author"
          render={({ field: { ref, value, onChange, onBlur }, fieldState: { error } }) => (
            <TextField
              ref={ref}
              label="Author"
              value={value}
              error={error?.message}
              autoCapitalize="words"
              autoCorrect={false}
              enterKeyHint="done"
              onChangeText={onChange}
              onBlur={onBlur}
            />
          )}
        />
      </View>
      <View style={styles.choices}>
        <Controller
          control={control}
          name="category"
          render={({ field: { value, onChange } }) => (
            <ChoiceRow
              label="Category"
              options={CATEGORY_SEGMENTS}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="list"
          render={({ field: { value, onChange } }) => (
            <ChoiceRow label="Add to" options={LIST_OPTIONS} value={value} onChange={onChange} />
          )}
        />
      </View>
      {errorMessage && <InlineAlert message={errorMessage} />}
      <Button
        label="Add book"
        icon={Plus}
        size="large"
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </SheetContent>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md }, choices: { gap: spacing.xs } });
