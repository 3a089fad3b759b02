import { ERROR_STATUS, type ErrorCode } from '@plot/domain';
import { fork } from 'node:child_process';
import pLimit from 'p-limit';
import { JOB_PROGRAM } from '../paths';
import { Refusal } from '../refusal';
import { MINUTE } from '../time';
import type { Order, Outcome } from './child';
import { IN_THIS_PROCESS, type Jobs } from './jobs';

/** About 2,500 plots, which are read sooner than a process starts. */
const SHORT_PASTE = 100_000;

const inTurn = pLimit(1);

async function inChild<T>(order: Order): Promise<T> {
  const outcome = await new Promise<Outcome>((resolve, reject) => {
    fork(JOB_PROGRAM, { execArgv: [], timeout: 2 * MINUTE })
      .on('message', resolve)
      .on('error', reject)
      .on('close', (status, signal) => reject(new Error(`${order.job} ended with ${signal ?? status}`)))
      .send(order);
  });
  if (!outcome.error) return outcome.result as T;
  const { code = '', message } = outcome.error;
  throw code in ERROR_STATUS
    ? new Refusal(code as ErrorCode, message)
    : Object.assign(new Error(message), { code });
}

/**
 * Does each job in a process of its own, one at a time. Requests go on meanwhile, a crash spares the
 * server, and the memory goes back to the system, which it doesn't after images are decoded in-process.
 */
export const IN_CHILD_PROCESSES: Jobs = {
  readPaste: (paste, venture) =>
    paste.text.length < SHORT_PASTE
      ? IN_THIS_PROCESS.readPaste(paste, venture)
      : inTurn(() => inChild({ job: 'readPaste', args: [paste, venture] })),
  renderImage: (...args) => inTurn(() => inChild({ job: 'renderImage', args })),
};
