import type { ShareEvent, ShareEventCreate, User } from '@plot/domain';
import type { Database } from '../db/tables';
import { newId } from '../ids';
import { now } from '../time';
import { ventureVersion } from '../ventures/versions';

const EVENTS_PER_ANSWER = 1000;

/** An event that the same user sends again with the same id is stored once. */
export function recordShare(db: Database, user: User, input: ShareEventCreate): Promise<ShareEvent> {
  const { id = newId(), ventureId, channel } = input;
  return db.write(async (tx) => {
    await ventureVersion(tx, ventureId, 'staff');
    return tx
      .insertInto('shareEvents')
      .values({
        id,
        userId: user.id,
        ventureId,
        associateCode: user.associateCode,
        channel,
        createdAt: now(),
      })
      .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet({ id }))
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** Newest first. */
export function listShares(db: Database, offset: number): Promise<ShareEvent[]> {
  return db.read
    .selectFrom('shareEvents')
    .selectAll()
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .limit(EVENTS_PER_ANSWER)
    .offset(offset)
    .execute();
}
