import {RESET_CODE_MINUTES, type Language} from '@tramline/domain';
import type {Mail} from './mailer';

const TEXTS: Record<Language, {subject: string; instruction: string; footnote: string}> = {
  en: {
    subject: 'Reset your Tramline password',
    instruction: 'Enter this code in Tramline to choose a new password:',
    footnote: `It expires in ${RESET_CODE_MINUTES} minutes. If you didn't ask for it, ignore this e-mail: your password stays the same.`,
  },
  pt: {
    subject: 'Redefina sua senha do Tramline',
    instruction: 'Digite este código no Tramline para escolher uma nova senha:',
    footnote: `Ele expira em ${RESET_CODE_MINUTES} minutos. Se você não pediu o código, ignore este e-mail: sua senha continua a mesma.`,
  },
};

export function buildResetCodeMail(to: string, code: string, language: Language): Mail {
  const {subject, instruction, footnote} = TEXTS[language];
  return {
    to,
    subject,
    text: `${instruction}\n\n${code}\n\n${footnote}\n`,
    html: `<div lang="${language}" style="max-width: 440px; font: 16px/1.5 sans-serif">
  <h1 style="font-size: 22px">${subject}</h1>
  <p>${instruction}</p>
  <p style="font-size: 36px; font-weight: bold; letter-spacing: 6px">
    ${code}
  </p>
  <p style="font-size: 14px">${footnote}</p>
</div>`,
  };
}
