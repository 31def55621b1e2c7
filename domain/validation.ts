import { z } from 'zod';

import { formatCount, formatNumber } from './formatting';

export type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

export const idSchema = z.string().min(1);

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Trims the text, then rejects it if it exceeds `maxLength` characters. It never truncates. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => text.length <= maxLength || countCharacters(text) <= maxLength, {
      error: ({ input }) => {
        const excess = formatCount(countCharacters(String(input)) - maxLength, 'character');
        return `Too long by ${excess}. The limit is ${formatNumber(maxLength)}.`;
      },
    });
}

/** Returns the first error message of each invalid field. */
export function getFieldErrors<Values>(schema: z.ZodType, values: Values): FieldErrors<Values> {
  const errors: FieldErrors<Values> = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    errors[issue.path[0] as keyof Values] ??= issue.message;
  }
  return errors;
}
