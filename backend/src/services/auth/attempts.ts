import { createHmac } from 'node:crypto';
import { RuleError } from '../../../../domain';
import type { Backend } from '../../config/backend';
import type { Database } from '../../config/tables';
import { oneAtATime } from '../oneAtATime';

const MINUTE_MS = 60_000;
const WINDOW_MS = 15 * MINUTE_MS;

/** Failures allowed within the window. */
const MOST_FAILURES = { accountAtAddress: 10, account: 50, address: 50 };

interface Attempt {
  account: string;
  address: string;
}

/** How long until the count drops below `most`, given the times of the failures, newest first. */
const waitFor = (times: number[], most: number, now: number): number =>
  (times[most - 1] ?? -Infinity) + WINDOW_MS - now;

async function waits(db: Database, { account, address }: Attempt, now: number) {
  const newest = async (filter: Partial<Attempt>, count: number): Promise<number[]> => {
    const query = db.selectFrom('failed_attempts').select('at');
    const rows = await query
      .where((row) => row.and(filter))
      .orderBy('at', 'desc')
      .limit(count)
      .execute();
    return rows.map(({ at }) => at);
  };
  const here = await newest({ account, address }, MOST_FAILURES.accountAtAddress);
  const addressWait = waitFor(await newest({ address }, MOST_FAILURES.address), MOST_FAILURES.address, now);
  const blocked = Math.max(
    waitFor(here, MOST_FAILURES.accountAtAddress, now),
    waitFor(await newest({ account }, MOST_FAILURES.account), MOST_FAILURES.account, now),
    // A whole office may share the address, so past its limit each account keeps a single try.
    Math.min(addressWait, waitFor(here, 1, now)),
  );
  return { blocked, addressWait };
}

const tooMany = (waitMs: number): RuleError =>
  new RuleError('too_many_attempts', undefined, { minutes: Math.ceil(waitMs / MINUTE_MS) });

// Hashing runs on the main thread. In single file, a burst of guesses is cut off at the limit before it is hashed.
const inTurn = oneAtATime();

/** Runs `guess`, which checks a password, unless too many have failed. Only failures count. */
export function limitAttempts(backend: Backend, who: Attempt, guess: () => Promise<boolean>): Promise<boolean> {
  // People type passwords into the wrong field, so neither name is stored as it came.
  const digest = (text: string): string =>
    createHmac('sha256', backend.secret).update(`attempt ${text}`).digest('base64url');
  const attempt = { account: digest(who.account), address: digest(who.address) };
  return inTurn(async () => {
    const before = await waits(backend.db, attempt, backend.now());
    if (before.blocked > 0) throw tooMany(before.blocked);
    const isRight = await guess();
    const addressWait = await backend.write(async ({ db, now }) => {
      // Another process may have counted failures meanwhile. Past the limit, even a right guess is not told.
      const { blocked, addressWait } = await waits(db, attempt, now);
      if (blocked > 0) throw tooMany(blocked);
      const forget = db.deleteFrom('failed_attempts');
      await forget.where('at', '<=', now - WINDOW_MS).execute();
      if (isRight) await forget.where((row) => row.and(attempt)).execute();
      else
        await db
          .insertInto('failed_attempts')
          .values({ ...attempt, at: now })
          .execute();
      return addressWait;
    });
    if (!isRight && addressWait > 0) throw tooMany(addressWait);
    return isRight;
  });
}
