// `npm run dev:server`: the real server alone.
import {portSetting, runUntilStopped} from './host/program';
import {devMailer, realServer} from './host/realServer';

runUntilStopped(async () => {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new Error('Set DATABASE_URL to a PostgreSQL database, such as postgres://localhost/pledgewell.');
  }
  const mailer = devMailer(({email, code}) => console.log(`The sign-in code for ${email} is ${code}`));
  const server = await realServer({databaseUrl, mailer});
  console.log(`The Pledgewell server is at ${await server.listen({host: '127.0.0.1', port: portSetting() ?? 3000})}`);
  return () => server.close();
});
