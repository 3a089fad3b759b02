// The program of a child process: it answers each order, and ends when its parent lets go of it.
import { IN_THIS_PROCESS, type Jobs } from './jobs';

export interface Order {
  job: keyof Jobs;
  args: unknown[];
}

export interface Outcome {
  result?: unknown;
  error?: { code?: string; message: string };
}

process.on('message', async ({ job, args }: Order) => {
  const outcome: Outcome = await Reflect.apply(IN_THIS_PROCESS[job], undefined, args).then(
    (result: unknown) => ({ result }),
    ({ code, message }: NodeJS.ErrnoException) => ({ error: { code, message } }),
  );
  process.send?.(outcome);
});
