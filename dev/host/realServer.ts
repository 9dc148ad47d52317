// The real server with what a developer has at hand: a fixed master key, and stand-ins for whatever is not set.
import {createHash} from 'node:crypto';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {buildServer, type ServerOptions} from '../../server/app';
import {s3Bucket, s3Settings} from '../../server/bucket';
import {smtpMailer, type Mailer} from '../../server/mail';
import {readSettings} from '../../server/settings';
import {DEMO_EMAIL} from '../demo/logins';
import type {SentCode} from '../devState';
import {folderBucket} from '../node/folderBucket';

const DEV_MASTER_KEY = Buffer.alloc(32, 'development only');

export const fingerprint = (text: string) => createHash('sha256').update(text).digest('hex').slice(0, 12);

/** Sends by SMTP if SMTP_URL is set, and otherwise shows the code. The demo shop has no mailbox. */
export function devMailer(show: (sent: SentCode) => void): Mailer {
  const {SMTP_URL, MAIL_FROM = 'Pledgewell <pledgewell@example.com>'} = process.env;
  const smtp = SMTP_URL ? smtpMailer(SMTP_URL, MAIL_FROM) : null;
  return {
    send: async mail =>
      smtp && mail.to !== DEMO_EMAIL
        ? smtp.send(mail)
        : show({email: mail.to, code: /\b\d{6}\b/.exec(mail.text)?.[0] ?? mail.text}),
  };
}

/** The S3 bucket if S3_ENDPOINT is set, and otherwise a temp folder. */
async function devBucket(databaseUrl: string) {
  if (!process.env.S3_ENDPOINT) {
    return folderBucket(join(tmpdir(), `pledgewell-photos-${fingerprint(databaseUrl)}`));
  }
  const bucket = s3Bucket(readSettings(s3Settings, process.env));
  await bucket.check().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`S3_BUCKET could not be opened at S3_ENDPOINT: ${error.code ?? error.name}`);
  });
  return bucket;
}

export async function realServer(options: Omit<ServerOptions, 'masterKeys' | 'bucket'>) {
  const bucket = await devBucket(options.databaseUrl);
  return buildServer({...options, masterKeys: [DEV_MASTER_KEY], bucket}).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`The server could not start on DATABASE_URL: ${error.message || error.code}`);
  });
}
