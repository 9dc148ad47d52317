// One-time codes sent by e-mail.
import {randomInt} from 'node:crypto';
import {sql} from 'kysely';
import {latinDigits} from '@core/money';
import type {Context} from '../context';
import {ApiError, unavailable} from '../errors';
import {HOUR_MS, MINUTE_MS} from '../limits';

export const CODE_LIFE_MS = 10 * MINUTE_MS;
const TRIES = 5;

export const emailHash = ({serverKey}: Context, email: string) => serverKey.hash(`email:${email}`);
const codeHash = ({serverKey}: Context, email: string, code: string) => serverKey.hash(`code:${email}:${code}`);

export async function sendCode(context: Context, email: string) {
  const {db, mailer, limits} = context;
  const now = context.now();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {code_hash: codeHash(context, email, code), expires_at: new Date(now + CODE_LIFE_MS), tries: 0};
  const sameHour = sql<boolean>`codes.counting_since between ${new Date(now - HOUR_MS)} and ${new Date(now + HOUR_MS)}`;
  const stored = await db
    .insertInto('codes')
    .values({...fresh, email_hash: emailHash(context, email), sent: 1, counting_since: new Date(now)})
    .onConflict(conflict =>
      conflict
        .column('email_hash')
        .doUpdateSet({
          ...fresh,
          sent: sql`case when ${sameHour} then codes.sent + 1 else 1 end`,
          counting_since: sql`case when ${sameHour} then codes.counting_since else excluded.counting_since end`,
        })
        .where(sql<boolean>`not (${sameHour}) or codes.sent < ${limits.codesPerAddress}`),
    )
    .returning('sent')
    .executeTakeFirst();
  if (!stored) {
    throw new ApiError('tooManyRequests', 'Too many codes were sent to this address. Try again in an hour.');
  }
  await mailer
    .send({
      to: email,
      subject: 'Your Pledgewell code',
      text: [
        `Your Pledgewell code is ${code}`,
        '',
        'It works once, for ten minutes. Do not share it with anyone.',
        'If you did not ask for it, you can ignore this message.',
      ].join('\n'),
    })
    .catch(unavailable('mail service'));
}

/** One statement counts the try and spends the code, so tries that come at the same moment take turns. */
export async function spendCode(context: Context, email: string, typed: string) {
  const tried = codeHash(context, email, latinDigits(typed).replace(/[\s-]/g, ''));
  const after = await context.db
    .updateTable('codes')
    .set({tries: sql`tries + 1`, code_hash: sql`nullif(code_hash, ${tried})`})
    .where('email_hash', '=', emailHash(context, email))
    .where('code_hash', 'is not', null)
    .where('tries', '<', TRIES)
    .where('expires_at', '>', new Date(context.now()))
    .returning('code_hash')
    .executeTakeFirst();
  if (after?.code_hash !== null) {
    throw new ApiError('wrongCode');
  }
}

/** Spends a code that was sent to this business's own address. Any other address is answered like a wrong code. */
export async function confirmOwner(context: Context, businessId: string, {email, code}: {email: string; code: string}) {
  const owner = await context.db
    .selectFrom('owners')
    .select('business_id')
    .where('email_hash', '=', emailHash(context, email))
    .executeTakeFirst();
  if (owner?.business_id !== businessId) {
    throw new ApiError('wrongCode');
  }
  await spendCode(context, email, code);
}
