// `npm run server` serves; `npm run server -- rotate-key` and `npm run server -- after-restore` maintain.
import {setTimeout as sleep} from 'node:timers/promises';
import {buildServer} from './app';
import {s3Bucket} from './bucket';
import {smtpMailer} from './mail';
import {afterRestore, rotateMasterKey} from './maintenance';
import {databaseSettings, keySettings, masterKeysOf, readSettings, serverSettings} from './settings';

const SHUTDOWN_MS = 20_000;

const blame = (settings: string) => (error: NodeJS.ErrnoException) => {
  throw new Error(`Check ${settings}: ${error.message || error.code || error.name}`);
};

async function serve() {
  const settings = readSettings(serverSettings, process.env);
  const mailer = smtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const bucket = s3Bucket(settings);
  await mailer.check().catch(blame('SMTP_URL'));
  await bucket.check().catch(blame('S3_ENDPOINT, S3_BUCKET and the bucket’s keys'));
  const app = await buildServer({
    databaseUrl: settings.DATABASE_URL,
    masterKeys: masterKeysOf(settings),
    mailer,
    bucket,
    log: process.stdout,
    trustProxy: settings.TRUST_PROXY,
  }).catch(blame('DATABASE_URL and MASTER_KEY'));

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      void sleep(SHUTDOWN_MS, null, {ref: false}).then(() => process.exit(1));
      void app.close();
    });
  }
  await app.listen({host: settings.HOST, port: settings.PORT}).catch(blame('HOST and PORT'));
}

async function rotateKey() {
  const settings = readSettings(keySettings, process.env);
  const businesses = await rotateMasterKey(settings.DATABASE_URL, masterKeysOf(settings));
  console.log(`Every key is now wrapped by MASTER_KEY (businesses: ${businesses}).`);
}

async function startEpoch() {
  const businesses = await afterRestore(readSettings(databaseSettings, process.env).DATABASE_URL);
  console.log(`All sessions are ended, and phones will send back what is missing (businesses: ${businesses}).`);
}

const commands = new Map(Object.entries({serve, 'rotate-key': rotateKey, 'after-restore': startEpoch}));

async function main(name = 'serve') {
  const command = commands.get(name);
  if (!command) {
    throw new Error(`The commands are: ${[...commands.keys()].join(', ')}.`);
  }
  await command();
}

main(process.argv[2]).catch((error: NodeJS.ErrnoException) => {
  console.error(error.message || error.code);
  process.exit(1);
});
