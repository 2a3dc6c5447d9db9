import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {spawnProductionApi} from '../../../dev/productionApi';
import {extractResetCode} from '../../../dev/stand-ins/fakeMailer';
import {createTestClient} from '../../../dev/testing/apiClient';
import {setUpTestServer} from '../../../dev/testing/testServer';

const server = setUpTestServer();
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, _session, acceptMessage) {
    smtpServer.emit('message', await text(stream));
    acceptMessage();
  },
});
let api;

beforeAll(async () => {
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  api = await spawnProductionApi({
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
    MAIL_FROM: 'Tramline <accounts@example.com>',
  });
});

afterAll(async () => {
  api.process.kill('SIGTERM');
  await once(api.process, 'exit');
  await new Promise(resolve => smtpServer.close(resolve));
});

async function receiveResetMessage(email) {
  const [[message]] = await Promise.all([
    once(smtpServer, 'message'),
    createTestClient(api.url).post('/auth/forgot', {email}),
  ]);
  return message;
}

it("sends the message from MAIL_FROM to the account's address", async () => {
  const {email} = await server.createUser();

  const message = await receiveResetMessage(email);

  expect(message).toContain(`From: Tramline <accounts@example.com>\r\nTo: ${email}\r\n`);
});

it('resets the password with the code in the message', async () => {
  const {email} = await server.createUser();
  const code = extractResetCode(await receiveResetMessage(email));

  const response = await createTestClient(api.url).post('/auth/reset', {
    email,
    code,
    password: 'backhand2',
  });

  expect(response.status).toBe(204);
});
