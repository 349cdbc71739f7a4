import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@test/actions';
import { TEST_CODE, TEST_EMAIL, TEST_PASSWORD } from '@test/fakeApi';
import { renderApp } from '@test/renderApp';

async function renderPasswordScreen() {
  const app = await renderApp({ isSignedIn: false });
  await fillField('E-mail', TEST_EMAIL);
  await pressButton('Use a password instead');
  return app;
}

it('signs in with a password', async () => {
  await renderPasswordScreen();

  await fillField('Password', TEST_PASSWORD);
  await pressButton('Sign in');

  expect(screen.getByText('Who brings your milk?')).toBeOnTheScreen();
});

it.each([
  ['', 'Enter your password'],
  ['wrong-password', 'E-mail or password is wrong'],
])('refuses the password "%s"', async (password, message) => {
  await renderPasswordScreen();

  await fillField('Password', password);
  await pressButton('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

it.each([
  ['Create an account', 'Choose a password'],
  ['Forgot password', 'New password'],
])('"%s" sets a password with the mailed code', async (buttonName, fieldLabel) => {
  const { api } = await renderPasswordScreen();
  await pressButton(buttonName);

  await fillField('Six-digit code', TEST_CODE);
  await fillField(fieldLabel, 'new-password');
  await pressButton('Continue');

  expect(api.getRequests('POST /auth/signup')).toMatchObject([
    { body: { email: TEST_EMAIL, code: TEST_CODE, password: 'new-password' } },
  ]);
});

it('refuses a new password that is too short', async () => {
  await renderPasswordScreen();
  await pressButton('Create an account');

  await fillField('Six-digit code', TEST_CODE);
  await fillField('Choose a password', 'short');
  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Use 8 to 128 characters');
});
