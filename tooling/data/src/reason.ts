import { z } from 'zod';

/** What went wrong, in one line. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof z.ZodError)) return (error as Error).message;
  const [issue] = error.issues;
  return `${issue?.path.join('.')}: ${issue?.message}`;
}
