import {describeContract} from '../testing/describeContract';
import {buildWrongCode} from '../testing/mailbox';

describeContract(server => {
  let email;
  let code;

  function postAuth(operation, body = {}) {
    return server.createClient().post(`/auth/${operation}`, {email, ...body});
  }

  function resetPassword(overrides = {}) {
    return postAuth('reset', {code, password: 'backhand2', ...overrides});
  }

  beforeEach(async () => {
    ({email} = await server.createUser());
    await postAuth('forgot');
    code = await server.getLastCode(email);
  });

  it.each([
    [{}, 202],
    [{email: 'nobody@example.com'}, 202],
    [{email: 'not an address'}, 422],
    [{language: 'xx'}, 422],
  ])('answers a code request changed by %j with %i', async (changes, expectedStatus) => {
    expect((await postAuth('forgot', changes)).status).toBe(expectedStatus);
  });

  it.each([
    ['backhand2', 200],
    ['forehand1', 401],
  ])('answers a sign-in with %s after the reset with %i', async (password, expectedStatus) => {
    await resetPassword();

    expect((await postAuth('signin', {password})).status).toBe(expectedStatus);
  });

  it.each([
    [4, 204],
    [5, 422],
  ])('answers the correct code after %i wrong ones with %i', async (wrongCount, expectedStatus) => {
    await Promise.all(
      Array.from({length: wrongCount}, () => resetPassword({code: buildWrongCode(code)})),
    );

    expect((await resetPassword()).status).toBe(expectedStatus);
  });

  it('rejects a used code', async () => {
    await resetPassword();

    expect((await resetPassword()).body.error.code).toBe('reset_code_expired');
  });

  it.each([{code: '12345'}, {code: 123456}, {code: '12345\0'}, {password: 'short'}])(
    'rejects a reset with %j',
    async changes => {
      expect((await resetPassword(changes)).body.error.code).toBe('invalid_input');
    },
  );
});
