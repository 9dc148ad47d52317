import {z} from 'zod';
import {s3Settings} from './bucket';

const KEY_FORM = '32 random bytes in base64; make one with `openssl rand -base64 32`';
const masterKey = z
  .string(KEY_FORM)
  .trim()
  .regex(/^[A-Za-z0-9+/]{43}=$/, KEY_FORM)
  .transform(text => Buffer.from(text, 'base64'));

export const databaseSettings = z.object({
  DATABASE_URL: z
    .string('the address of PostgreSQL, such as postgres://user:password@host/pledgewell')
    .regex(/^postgres(ql)?:\/\//),
});

export const keySettings = databaseSettings.extend({MASTER_KEY: masterKey, OTHER_MASTER_KEY: masterKey.optional()});

export const masterKeysOf = ({MASTER_KEY, OTHER_MASTER_KEY}: z.output<typeof keySettings>) =>
  OTHER_MASTER_KEY ? [MASTER_KEY, OTHER_MASTER_KEY] : [MASTER_KEY];

export const serverSettings = keySettings.extend({
  ...s3Settings.shape,
  SMTP_URL: z.url({protocol: /^smtps?$/, error: 'the address of the mail server, such as smtps://user:password@host'}),
  MAIL_FROM: z.string('the sender of the codes, such as Pledgewell <codes@example.com>').includes('@'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('a port number').int().min(0).max(65_535).default(8080),
  TRUST_PROXY: z.string().optional(),
});

/** Throws one message that names every setting that is missing or wrong, and never its value. */
export function readSettings<Schema extends z.ZodObject>(schema: Schema, environment: NodeJS.ProcessEnv) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = schema.safeParse(given);
  if (!parsed.success) {
    const lines = parsed.error.issues.map(({path, message}) => {
      const name = String(path[0]);
      return `${name} is ${name in given ? 'wrong' : 'missing'}. It must be ${message}.`;
    });
    throw new Error(lines.join('\n'));
  }
  return parsed.data;
}
