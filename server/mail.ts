import {createTransport} from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function smtpMailer(url: string, from: string): Mailer & {check(): Promise<unknown>} {
  // Someone is waiting for each mail, and the library's own timeouts run to minutes.
  const address = new URL(url);
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    address.searchParams.set(timeout, address.searchParams.get(timeout) ?? '10000');
  }
  const transport = createTransport(address.href);
  return {
    check: () => transport.verify(),
    async send(mail) {
      await transport.sendMail({from, ...mail});
    },
  };
}
