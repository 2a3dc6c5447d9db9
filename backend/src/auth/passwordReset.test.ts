import {buildWrongCode} from '../../../dev/testing/mailbox';
import {setUpTestServer} from '../../../dev/testing/testServer';
import {purgeExpiredResetCodes} from './passwordResetService';

const NEW_PASSWORD = 'backhand2';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

afterEach(() => jest.restoreAllMocks());

function requestCode(overrides = {}) {
  return server.client.post('/auth/forgot', {email: user.email, ...overrides});
}

async function receiveCode() {
  await requestCode();
  return server.mailer.getLastCode(user.email);
}

function resetPassword(code, overrides = {}) {
  return server.client.post('/auth/reset', {
    email: user.email,
    code,
    password: NEW_PASSWORD,
    ...overrides,
  });
}

function signIn(password) {
  return server.client.post('/auth/signin', {email: user.email, password});
}

function sendInParallel(count, sendRequest) {
  return Promise.all(Array.from({length: count}, () => sendRequest()));
}

describe('requesting a code', () => {
  it('mails nothing to an address without an account', async () => {
    await requestCode({email: 'nobody@example.com'});

    expect(server.mailer.getLastMail('nobody@example.com')).toBeUndefined();
  });

  it.each([
    [undefined, 'Reset your Tramline password'],
    ['pt', 'Redefina sua senha do Tramline'],
  ])('writes the mail in language %s', async (language, expectedSubject) => {
    await requestCode({language});

    expect(server.mailer.getLastMail(user.email).subject).toBe(expectedSubject);
  });

  it('answers while the mail is still being sent', async () => {
    jest.spyOn(server.mailer, 'sendMail').mockReturnValue(new Promise(() => {}));

    expect((await requestCode()).status).toBe(202);
  });

  it('logs a failed mail without the address', async () => {
    const error = Object.assign(new Error(`550 ${user.email} rejected`), {code: 'EENVELOPE'});
    jest.spyOn(server.mailer, 'sendMail').mockRejectedValue(error);
    const logError = jest.spyOn(server.logger, 'error').mockImplementation();

    await requestCode();

    expect(logError.mock.calls).toEqual([['reset mail failed with EENVELOPE']]);
  });

  it('stores the code as an Argon2id hash', async () => {
    await requestCode();

    const [row] = await server.database.query('SELECT code_hash FROM reset_codes');

    expect(row.code_hash).toMatch(/^\$argon2id\$/);
  });

  it.each([
    ['with', {}],
    ['without', {email: 'unregistered@example.com'}],
  ])('allows 3 codes an hour for an address %s an account', async (_description, overrides) => {
    const responses = await sendInParallel(5, () => requestCode(overrides));

    expect(responses.map(({status}) => status).sort()).toEqual([202, 202, 202, 429, 429]);
  });

  it('allows 10 codes a day', async () => {
    const statuses = [];

    for (let hour = 0; hour < 11; hour += 1) {
      statuses.push((await requestCode()).status);
      server.clock.advance(1, 'hour');
    }

    expect(statuses).toEqual([...Array(10).fill(202), 429]);
  });
});

describe('checking a code', () => {
  it.each([
    [899, 204],
    [900, 422],
  ])('answers a code that is %i seconds old with %i', async (seconds, expectedStatus) => {
    const code = await receiveCode();

    server.clock.advance(seconds, 'seconds');

    expect((await resetPassword(code)).status).toBe(expectedStatus);
  });

  it('counts each of 12 parallel wrong attempts', async () => {
    const wrongCode = buildWrongCode(await receiveCode());

    const responses = await sendInParallel(12, () => resetPassword(wrongCode));

    expect(responses.map(({body}) => body.error.code).sort()).toEqual([
      ...Array(8).fill('reset_code_locked'),
      ...Array(4).fill('reset_code_wrong'),
    ]);
  });

  it('accepts one of three parallel uses of a code', async () => {
    const code = await receiveCode();

    const responses = await sendInParallel(3, () => resetPassword(code));

    expect(responses.map(({status}) => status).sort()).toEqual([204, 422, 422]);
  });

  it('rejects a code that a newer one has replaced', async () => {
    const replacedCode = await receiveCode();

    await requestCode();

    expect((await resetPassword(replacedCode)).body.error.code).toBe('reset_code_wrong');
  });

  it('accepts a new code after a locked one', async () => {
    const wrongCode = buildWrongCode(await receiveCode());
    await sendInParallel(5, () => resetPassword(wrongCode));

    expect((await resetPassword(await receiveCode())).status).toBe(204);
  });

  it('does not count an attempt with an invalid password', async () => {
    const code = await receiveCode();

    await sendInParallel(5, () => resetPassword(code, {password: 'short'}));

    expect((await resetPassword(code)).status).toBe(204);
  });

  it('answers a wrong code alike for an address without an account', async () => {
    const wrongCode = buildWrongCode(await receiveCode());
    await requestCode({email: 'unknown@example.com'});

    const response = await resetPassword(wrongCode, {email: 'unknown@example.com'});

    expect(response).toEqual(await resetPassword(wrongCode));
  });

  it('purges expired codes', async () => {
    await requestCode();
    server.clock.advance(1, 'day');

    await purgeExpiredResetCodes(server.context);

    expect(await server.database.query('SELECT * FROM reset_codes')).toEqual([]);
  });
});

describe('a completed reset', () => {
  it('ends every session, also those of parallel sign-ins with the old password', async () => {
    const code = await receiveCode();

    await Promise.all([resetPassword(code), sendInParallel(9, () => signIn(user.password))]);

    expect(
      await server.database.query('SELECT id FROM sessions WHERE profile_id = $1', [user.id]),
    ).toEqual([]);
  });

  it('unlocks sign-in after too many wrong passwords', async () => {
    await sendInParallel(10, () => signIn('wrong123'));

    await resetPassword(await receiveCode());

    expect((await signIn(NEW_PASSWORD)).status).toBe(200);
  });
});
