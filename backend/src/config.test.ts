import {parseConfig} from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/tramline',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'tramline@example.com',
};

it.each(Object.keys(ENVIRONMENT))('names %s when it is missing', name => {
  expect(() => parseConfig({...ENVIRONMENT, [name]: undefined})).toThrow(`${name}: is required`);
});
