import {pressControl, renderApp, submitSignIn} from '@dev/testing/renderApp';
import {createTestUser} from '@dev/testing/testUser';
import {screen} from '@testing-library/react-native';

it('shows a refused sign-in beside the password', async () => {
  const {email} = await createTestUser();
  renderApp();

  await submitSignIn({email, password: 'backhand2'});

  expect(await screen.findByRole('alert')).toHaveTextContent(
    "That e-mail and password don't match.",
  );
});

it('accepts the e-mail in capitals and with spaces around it', async () => {
  const {email, password} = await createTestUser();
  renderApp();

  await submitSignIn({email: ` ${email.toUpperCase()} `, password});

  expect(await screen.findByText('Hi, Ana')).toBeOnTheScreen();
});

it('signs in with the kept values on Retry after a timeout', async () => {
  const user = await createTestUser();
  const phone = renderApp();
  jest
    .spyOn(phone, 'interceptRequest')
    .mockReturnValueOnce({error: {status: null, code: 'timeout'}});
  await submitSignIn(user);

  await pressControl('Retry');

  expect(await screen.findByText('Hi, Ana')).toBeOnTheScreen();
});
