import { z } from 'zod';

/** The sort key of the last record of a page. */
interface PageCursor {
  created_at: Date;
  id: string;
}

const CURSOR_PATTERN = /^\d{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const cursorSchema = z
  .string()
  .regex(CURSOR_PATTERN, 'Expected the next_cursor of a previous page')
  .transform((cursor): PageCursor => {
    const [epochMs, id = ''] = cursor.split('_');
    return { created_at: new Date(Number(epochMs)), id };
  });

export function formatCursor({ created_at, id }: PageCursor): string {
  return `${created_at.getTime()}_${id}`;
}
