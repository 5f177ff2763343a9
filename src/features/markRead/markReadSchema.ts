import { z } from 'zod';

import { getToday } from './calendarDate';

const MIN_FINISH_DATE = '1900-01-01';

export const markReadSchema = z.object({
  rating: z.int().min(1).max(5).nullable(),
  kind: z.enum(['read', 'loved']),
  finished_on: z.iso
    .date()
    .refine((date) => date <= getToday(), "The finish date can't be in the future.")
    .refine((date) => date >= MIN_FINISH_DATE, 'Choose a date after 1899.')
    .nullable(),
});

export type MarkReadValues = z.infer<typeof markReadSchema>;

/** Leaves untouched fields undefined, so that they keep what another device has stored. */
export function pickChangedValues(
  values: MarkReadValues,
  initialValues: MarkReadValues,
): Partial<MarkReadValues> {
  const pickChanged = <Name extends keyof MarkReadValues>(
    name: Name,
  ): MarkReadValues[Name] | undefined =>
    values[name] === initialValues[name] ? undefined : values[name];
  return {
    rating: pickChanged('rating'),
    kind: pickChanged('kind'),
    finished_on: pickChanged('finished_on'),
  };
}
