import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import type { BookSummary } from '@/api/generated/schema';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Cover } from '@/components/cover/Cover';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { SheetContent } from '@/components/SheetContent';
import { StarRatingInput } from '@/components/StarRating';
import { Text } from '@/components/Text';
import { useBookActions } from '@/features/records/useBookActions';
import { getBookRecords } from '@/offline/libraryStore';
import { createStyles } from '@/theme/createStyles';
import { radii, sizes, spacing } from '@/theme/tokens';

import { FinishDateField } from './FinishDateField';
import { markReadSchema, pickChangedValues, type MarkReadValues } from './markReadSchema';

const COVER_WIDTH = 56;
const RATING_CAPTIONS = [
  'How was it?',
  "Didn't like it",
  'It was okay',
  'Liked it',
  'Really liked it',
  'One of the best',
];

interface MarkReadFormProps {
  book: BookSummary;
  onClose: () => void;
}

export function MarkReadForm({ book, onClose }: MarkReadFormProps): ReactElement {
  const styles = useStyles();
  const actions = useBookActions();
  // Read once, so that the labels do not change while the sheet closes.
  const [entry] = useState(() => getBookRecords(book.id).history);
  const initialValues: MarkReadValues = {
    rating: entry?.rating ?? null,
    kind: entry?.kind ?? 'read',
    finished_on: entry?.finished_on ?? null,
  };
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(markReadSchema),
    defaultValues: initialValues,
    mode: 'onChange',
  });

  const submitForm = handleSubmit((values) => {
    actions.markRead(book, pickChangedValues(values, initialValues));
    onClose();
  });

  function removeEntry(): void {
    actions.remove(book, 'history');
    onClose();
  }

  return (
    <SheetContent
      title={entry ? 'Your reading' : 'Mark read'}
      subtitle={book.title}
      leading={<Cover book={book} width={COVER_WIDTH} />}
      onClose={onClose}
    >
      <Card style={styles.card}>
        <Controller
          control={control}
          name="rating"
          render={({ field: { value, onChange } }) => (
            <View style={styles.rating}>
              <Text variant="bodyMedium" color={value ? 'text' : 'textSecondary'}>
                {RATING_CAPTIONS[value ?? 0]}
              </Text>
              <StarRatingInput accessibilityLabel="Rating" rating={value} onChange={onChange} />
            </View>
          )}
        />
        <Controller
          control={control}
          name="kind"
          render={({ field: { value, onChange } }) => (
            <SettingsRow
              icon={Heart}
              label="Loved it"
              description="Get more books like this"
              isOn={value === 'loved'}
              onPress={() => onChange(value === 'loved' ? 'read' : 'loved')}
            />
          )}
        />
      </Card>
      <Controller
        control={control}
        name="finished_on"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <FinishDateField date={value} error={error?.message} onChange={onChange} />
        )}
      />
      <View style={styles.buttons}>
        <Button
          label={entry ? 'Save changes' : 'Add to Read'}
          icon={Check}
          size="large"
          onPress={() => void submitForm()}
        />
        {entry && <Button label="Remove from Read" variant="ghost" onPress={removeEntry} />}
      </View>
    </SheetContent>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radii.button, backgroundColor: colors.field },
  rating: {
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
  },
  buttons: { gap: spacing.xs },
}));
