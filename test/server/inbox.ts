import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';

/** A real SMTP server on a free port. */
export async function openInbox() {
  const messages = new Map<string, string>();
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, {envelope}, done) {
      messages.set(envelope.rcptTo[0].address, await text(stream));
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    codeFor: (email: string) => /code is (\d{6})/.exec(messages.get(email)!)![1]!,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
