import { REFUSALS, type ErrorBody, type ErrorCode, type PasteProblems } from '@plot/domain';
import { words } from '@/i18n';

type FailureCode = ErrorCode | 'offline' | 'timeout' | 'unreachable' | 'unconfirmed' | 'cancelled';

/** A request that did not succeed. Its message is fit to show. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly body?: ErrorBody & Partial<PasteProblems>,
  ) {
    super(message);
  }

  static unanswered(code: 'offline' | 'timeout' | 'unreachable' | 'cancelled'): Failure {
    return new Failure(code, words.failure[code]);
  }

  static conflict(): Failure {
    return new Failure('conflict', REFUSALS.conflict);
  }

  /** The request was sent but no answer came, so a write may or may not have happened. */
  get outcomeUnknown(): boolean {
    return this.code === 'timeout' || this.code === 'unreachable';
  }
}

export function asFailure(error: unknown): Failure {
  return error instanceof Failure ? error : new Failure('server_error', words.failure.unexpected);
}
