import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';

/** A real SMTP server on a free port. */
export async function openInbox(options = {}) {
  const messages = new Map<string, string>();
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, {envelope}, done) {
      messages.set(envelope.rcptTo[0].address, await text(stream));
      done();
    },
    ...options,
  });
  // A client that rejects the certificate just hangs up.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    codeFor: (email: string) => /code is (\d{6})/.exec(messages.get(email)!)![1]!,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}

/** One that takes mail only over TLS and with this password. Its certificate is new, and is left in `folder`. */
export async function openTlsInbox(folder: string, {secure, password}: {secure: boolean; password: string}) {
  const [key, certificate] = [join(folder, 'key.pem'), join(folder, 'certificate.pem')];
  const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=inbox -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-keyout', key, '-out', certificate], {stdio: 'pipe'});
  const inbox = await openInbox({
    secure,
    key: readFileSync(key),
    cert: readFileSync(certificate),
    authOptional: false,
    disabledCommands: [],
    onAuth: (given, _, done) => done(given.password === password ? null : new Error('Wrong'), {user: given.username}),
  });
  return {...inbox, certificate};
}
