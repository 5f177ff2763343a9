import { z } from 'zod';

const MAX_TITLE_LENGTH = 300;
const MAX_AUTHOR_LENGTH = 200;

export const addBookSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, "Enter the book's title.")
    .max(MAX_TITLE_LENGTH, `Keep the title to ${MAX_TITLE_LENGTH} characters.`),
  author: z
    .string()
    .trim()
    .min(1, "Enter the author's name.")
    .max(MAX_AUTHOR_LENGTH, `Keep the name to ${MAX_AUTHOR_LENGTH} characters.`),
  category: z.enum(['fiction', 'nonfiction']),
  list: z.enum(['history', 'saved']),
});

export type AddBookValues = z.infer<typeof addBookSchema>;
