import type {Mail, Mailer} from '../../backend/src/mail/mailer';

export interface FakeMailer extends Mailer {
  getLastMail(email: string): Mail | undefined;
  getLastCode(email: string): string | undefined;
}

export function extractResetCode(text: string): string | undefined {
  return text.match(/^\d{6}$/m)?.[0];
}

/** Sends nothing, and keeps each address's last mail. */
export function createFakeMailer(printLine?: (line: string) => void): FakeMailer {
  const lastMailByEmail = new Map<string, Mail>();
  return {
    async sendMail(mail) {
      lastMailByEmail.set(mail.to, mail);
      printLine?.(`Reset code for ${mail.to}: ${extractResetCode(mail.text)}`);
    },
    getLastMail: email => lastMailByEmail.get(email),
    getLastCode: email => extractResetCode(lastMailByEmail.get(email)?.text ?? ''),
  };
}
