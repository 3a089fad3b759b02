import type { ShareEventCreate } from '@plot/domain';
import { asFailure } from '@/lib/failure';
import { disk, parseStored } from '@/lib/storage/disk';
import type { Api } from '@/services/http';
import { sendShareEvent } from '@/services/shares';

const newId = (): string =>
  Array.from({ length: 16 }, () => Math.floor(Math.random() * 36).toString(36)).join('');

/**
 * Share events are the one write that waits for the network. They hold only ids, so they outlast a
 * session and go out when the same user is back.
 */
export class ShareOutbox {
  private readonly key: string;
  private readonly waiting: Promise<ShareEventCreate[]>;
  private sending = false;

  constructor(
    private readonly api: Api,
    userId: string,
  ) {
    this.key = `shares:${userId}`;
    this.waiting = disk.read(this.key).then((stored) => parseStored<ShareEventCreate[]>(stored) ?? []);
  }

  async record(
    ventureIds: readonly string[],
    channel: ShareEventCreate['channel'],
    associateCode: string | null,
  ): Promise<void> {
    const waiting = await this.waiting;
    waiting.push(...ventureIds.map((ventureId) => ({ id: newId(), ventureId, channel, associateCode })));
    await this.save(waiting);
    await this.flush();
  }

  async flush(): Promise<void> {
    const waiting = await this.waiting;
    if (this.sending || waiting.length === 0) return;
    this.sending = true;
    while (waiting[0] && (await this.deliver(waiting[0]))) waiting.shift();
    this.sending = false;
    await this.save(waiting);
  }

  /** True when the event needs no more sending: it is stored, or its venture is gone. */
  private deliver(event: ShareEventCreate): Promise<boolean> {
    return sendShareEvent(this.api, event).then(
      () => true,
      (error: unknown) => ['not_found', 'invalid'].includes(asFailure(error).code),
    );
  }

  private save(waiting: ShareEventCreate[]): Promise<unknown> {
    return waiting.length > 0
      ? disk.write(this.key, JSON.stringify(waiting))
      : disk.remove((key) => key === this.key);
  }
}
