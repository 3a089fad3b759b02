import { ERROR_STATUS, type ErrorCode } from '@plot/domain';
import { fork, type ChildProcess } from 'node:child_process';
import pLimit from 'p-limit';
import { JOB_PROGRAM } from '../paths';
import { Refusal } from '../refusal';
import { MINUTE } from '../time';
import type { Order, Outcome } from './child';
import { IN_THIS_PROCESS, type Jobs } from './jobs';

/** About 2,500 plots, which are read sooner than a process starts. */
const SHORT_PASTE = 100_000;

/** A preview is soon followed by its save, which is spared the start of a process. */
const READER_KEPT_MS = 20_000;

const inTurn = pLimit(1);
let idleReader: { child: ChildProcess; timer: NodeJS.Timeout } | undefined;

function takeChild({ job }: Order): ChildProcess {
  const idle = idleReader;
  idleReader = undefined;
  clearTimeout(idle?.timer);
  if (job === 'readPaste' && idle?.child.connected && !idle.child.killed) return idle.child;
  idle?.child.kill();
  return fork(JOB_PROGRAM, { execArgv: [] });
}

function letGo(child: ChildProcess, { job }: Order): void {
  if (job !== 'readPaste') return void child.kill();
  // An idle reader must not keep the server from ending.
  child.unref();
  child.channel?.unref();
  idleReader = { child, timer: setTimeout(() => child.kill(), READER_KEPT_MS).unref() };
}

async function inChild<T>(order: Order): Promise<T> {
  const child = takeChild(order);
  const limit = setTimeout(() => child.kill(), 2 * MINUTE);
  const outcome = await new Promise<Outcome>((resolve, reject) => {
    child
      .removeAllListeners('error')
      .removeAllListeners('close')
      .once('message', resolve)
      .on('error', reject)
      .on('close', (status, signal) => reject(new Error(`${order.job} ended with ${signal ?? status}`)))
      .send(order);
  }).finally(() => clearTimeout(limit));
  letGo(child, order);
  if (!outcome.error) return outcome.result as T;
  const { code = '', message } = outcome.error;
  throw code in ERROR_STATUS
    ? new Refusal(code as ErrorCode, message)
    : Object.assign(new Error(message), { code });
}

/**
 * Does each job in another process, one at a time. Requests go on meanwhile, a crash spares the
 * server, and the memory goes back to the system, which it doesn't after images are decoded in-process.
 */
export const IN_CHILD_PROCESSES: Jobs = {
  readPaste: (paste, venture) =>
    paste.text.length < SHORT_PASTE
      ? IN_THIS_PROCESS.readPaste(paste, venture)
      : inTurn(() => inChild({ job: 'readPaste', args: [paste, venture] })),
  renderImage: (...args) => inTurn(() => inChild({ job: 'renderImage', args })),
};
