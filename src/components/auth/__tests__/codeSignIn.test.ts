import { screen } from '@testing-library/react-native';

import {
  doublePressButton,
  fillField,
  pressButton,
  pressControl,
  selectOption,
} from '@test/actions';
import { buildEntry, buildHousehold } from '@test/factories';
import { installFakeApi, TEST_CODE, TEST_EMAIL } from '@test/fakeApi';
import { advanceTime, installOfflineApi, renderApp } from '@test/renderApp';

const isSignedIn = false;

async function requestCode(email = TEST_EMAIL) {
  await fillField('E-mail', email);
  await pressButton('Send code');
}

async function signInWithCode(email = TEST_EMAIL) {
  await requestCode(email);
  await fillField('Six-digit code', TEST_CODE);
}

describe('the sign-in screen', () => {
  it('mails the code to the normalized address', async () => {
    const { api } = await renderApp({ isSignedIn });

    await requestCode(' Home@Example.com ');

    expect(api.getRequests('POST /auth/code')).toMatchObject([
      { body: { email: 'home@example.com' } },
    ]);
  });

  it('requests one code on a double tap', async () => {
    const { api } = await renderApp({ isSignedIn });
    await fillField('E-mail', TEST_EMAIL);

    await doublePressButton('Send code');

    expect(api.getRequests('POST /auth/code')).toHaveLength(1);
  });

  it('refuses an incomplete address', async () => {
    await renderApp({ isSignedIn });

    await requestCode('home@');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
  });

  it('reports a missing connection', async () => {
    await renderApp({ isSignedIn, api: installOfflineApi() });

    await requestCode();

    expect(screen.getByRole('alert')).toHaveTextContent(/No connection/);
  });

  it('names the wait after too many attempts', async () => {
    const { api } = await renderApp({ isSignedIn });
    api.failRoute('POST /auth/code', { code: 'rate_limited', retryAfterSeconds: 700 });

    await requestCode();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Too many attempts. Try again in 12 minutes.',
    );
  });

  it('continues to the code that was mailed within the last minute', async () => {
    const { api } = await renderApp({ isSignedIn });
    api.failRoute('POST /auth/code', { code: 'rate_limited', retryAfterSeconds: 40 });

    await requestCode();

    expect(screen.getByLabelText('Six-digit code')).toBeOnTheScreen();
  });

  it('offers Hindi', async () => {
    await renderApp({ isSignedIn });

    await pressButton('Language: English');
    await selectOption('हिन्दी');

    expect(screen.getByText('कोड भेजें')).toBeOnTheScreen();
  });

  it('links to the privacy page', async () => {
    await renderApp({ isSignedIn });

    await pressControl('link', /Privacy/);

    expect(screen.getByText('What is stored')).toBeOnTheScreen();
  });
});

describe('the code screen', () => {
  it('takes a new user to onboarding with a pasted code', async () => {
    await renderApp({ isSignedIn });
    await requestCode();

    await fillField('Six-digit code', '481 906');

    expect(screen.getByText('Who brings your milk?')).toBeOnTheScreen();
  });

  it('takes a returning user to Today', async () => {
    const { api } = await renderApp({ isSignedIn });
    api.seedRecords(buildHousehold());

    await signInWithCode();

    expect(screen.getByText('Green Valley Dairy')).toBeOnTheScreen();
  });

  it('keeps a plus sign in the address', async () => {
    const { api } = await renderApp({ isSignedIn });

    await signInWithCode('home+milk@example.com');

    expect(api.getRequests('POST /auth/verify')).toMatchObject([
      { body: { email: 'home+milk@example.com' } },
    ]);
  });

  it('reports a wrong code', async () => {
    await renderApp({ isSignedIn });
    await requestCode();

    await fillField('Six-digit code', '000000');

    expect(screen.getByRole('alert')).toHaveTextContent('Code is wrong or expired');
  });

  it('replaces a wrong code with one pasted after it', async () => {
    await renderApp({ isSignedIn });
    await requestCode();
    await fillField('Six-digit code', '000000');

    await fillField('Six-digit code', `000000${TEST_CODE}`);

    expect(screen.getByText('Who brings your milk?')).toBeOnTheScreen();
  });

  it('counts down to a resend', async () => {
    await renderApp({ isSignedIn });
    await requestCode();

    await advanceTime(18_000);

    expect(screen.getByText('Send a new code in 0:42')).toBeOnTheScreen();
  });

  it('resends the code after a minute', async () => {
    const { api } = await renderApp({ isSignedIn });
    await requestCode();
    await advanceTime(60_000);

    await pressButton('Send a new code');

    expect(api.getRequests('POST /auth/code')).toHaveLength(2);
  });
});

describe('the first download', () => {
  it('holds back onboarding while it runs', async () => {
    const { api } = await renderApp({ isSignedIn });
    api.hangRoute('GET /sync');

    await signInWithCode();

    expect(screen.getByText('Getting your records')).toBeOnTheScreen();
  });

  it('can be retried after a failure', async () => {
    const { api } = await renderApp({ isSignedIn });
    api.seedRecords(buildHousehold());
    api.failRoute('GET /sync', { code: 'internal_error' });
    await signInWithCode();
    api.restoreRoute('GET /sync');

    await pressButton('Try again');

    expect(screen.getByText('Green Valley Dairy')).toBeOnTheScreen();
  });
});

describe('after a 401 with an unsynced entry', () => {
  async function renderExpiredAuthSession() {
    const api = installFakeApi();
    api.failRoute('GET /sync', { code: 'unauthorized' });
    await renderApp({ api, entries: [buildEntry({ syncState: 'pending' })] });
    api.restoreRoute('GET /sync');
    return api;
  }

  it('uploads the entry when the same user signs in', async () => {
    const api = await renderExpiredAuthSession();

    await signInWithCode();

    expect(api.getChanges('entry')).toHaveLength(1);
  });

  it('confirms the loss before another user signs in', async () => {
    await renderExpiredAuthSession();

    await signInWithCode('other@example.com');

    expect(screen.getByText(/1 change made as home@example.com has not synced/)).toBeOnTheScreen();
  });
});
