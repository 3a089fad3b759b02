import type { ErrorCode } from '@plot/domain';
import type { ZodType } from 'zod';

/** A request that is turned down. Its message is shown to the user as it is. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: { field?: string } & Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export function invalid(message: string, field?: string): Refusal {
  return new Refusal('invalid', message, { field });
}

/** What is missing and what is hidden from this caller get the same answer. */
export function notFound(thing: string): Refusal {
  return new Refusal('not_found', `That ${thing} was not found. It may have been removed.`);
}

export function found<T>(row: T | undefined, thing: string): T {
  if (row === undefined) throw notFound(thing);
  return row;
}

/** Checks input that no route schema has seen, and refuses it as a route would. */
export function checked<T>(schema: ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw invalid(issue?.message ?? 'That is not valid', issue?.path[0]?.toString());
}
