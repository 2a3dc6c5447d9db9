import {setImmediate} from 'node:timers/promises';
import {createTransport} from 'nodemailer';
import type {Mailer} from './mailer';

/** An open connection delays the exit of the process, and nodemailer's defaults reach 10 minutes. */
const SMTP_TIMEOUT_MS = 20_000;

/** Opens a connection for each mail, so the API starts and serves while SMTP is down. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      // nodemailer starts with synchronous work, which would delay the caller's response.
      await setImmediate();
      await transport.sendMail({...mail, from});
    },
  };
}
