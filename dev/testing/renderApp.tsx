import {fireEvent, render, screen} from '@testing-library/react-native';
import type {Credentials} from '@tramline/domain';
import {App} from '@/App';
import {createTestPhone} from './testPhone';

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name}));
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function renderApp(phone = createTestPhone()) {
  render(<App services={phone} />);
  return phone;
}

export async function submitSignIn({email, password}: Credentials) {
  await typeText('E-mail', email);
  await typeText('Password', password);
  await pressControl('Sign in');
}

/** Renders the whole app in front of the real backend, and ends on Home. */
export async function renderSignedInApp(credentials: Credentials, phone = createTestPhone()) {
  renderApp(phone);
  await submitSignIn(credentials);
  await screen.findByRole('button', {name: 'Add match'});
  return phone;
}
