import { z } from 'zod';

export const exportQuerySchema = z.object({ format: z.enum(['csv', 'json']) });
export type ExportQuery = z.infer<typeof exportQuerySchema>;
