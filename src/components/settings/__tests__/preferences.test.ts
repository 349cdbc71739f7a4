import { screen } from '@testing-library/react-native';

import { darkColors } from '@/constants/colors';
import { fillField, pressButton, selectOption } from '@test/actions';
import { renderApp } from '@test/renderApp';

const route = '/settings';

describe('changing the currency', () => {
  async function searchCurrency(query: string) {
    await renderApp({ route });
    await pressButton('Currency');
    await fillField('Search currency or country', query);
  }

  it('says with an example that nothing is converted', async () => {
    await searchCurrency('germany');

    await selectOption('EUR');

    expect(screen.getByText('Nothing is converted. ₹60.00 will show as €60.00.')).toBeOnTheScreen();
  });

  it('keeps the amounts', async () => {
    await searchCurrency('euro');
    await selectOption('EUR');

    await pressButton('Change currency');

    expect(screen.getByText('€60.00/L · Morning')).toBeOnTheScreen();
  });

  it.each(['JPY', 'KWD'])('omits %s, which has other decimal places', async (code) => {
    await searchCurrency(code);

    expect(screen.getByText('No currency found')).toBeOnTheScreen();
  });

  it('says why some currencies are omitted', async () => {
    await searchCurrency('JPY');

    expect(screen.getByText(/Only currencies with 2 decimal places/)).toBeOnTheScreen();
  });
});

it("follows the device's language", async () => {
  await renderApp({ locale: { languageCode: 'hi' } });

  expect(screen.getByText('शनिवार, 23 जनवरी')).toBeOnTheScreen();
});

it('falls back to English for another device language', async () => {
  await renderApp({ locale: { languageCode: 'ta' } });

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('keeps the chosen language after a restart', async () => {
  const { restartApp } = await renderApp({ route });
  await pressButton('Language');
  await selectOption('हिन्दी');

  await restartApp();

  expect(screen.getByRole('heading', { name: 'आज' })).toBeOnTheScreen();
});

describe('the chosen appearance', () => {
  async function selectDarkAppearance() {
    const app = await renderApp({ route });
    await pressButton('Appearance');
    await selectOption('Dark');
    return app;
  }

  it("applies to the app's views", async () => {
    await selectDarkAppearance();

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: darkColors.text,
    });
  });

  it('applies to the native views', async () => {
    const { services } = await selectDarkAppearance();

    expect(services.setNativeColorScheme).toHaveBeenLastCalledWith('dark');
  });
});
