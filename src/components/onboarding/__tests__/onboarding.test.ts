import { screen } from '@testing-library/react-native';

import {
  doublePressButton,
  fillField,
  pickTime,
  pressButton,
  pressControl,
  selectOption,
} from '@test/actions';
import { renderApp, type RenderOptions } from '@test/renderApp';

async function renderFilledFirstStep(options: RenderOptions = {}) {
  const app = await renderApp({ settings: null, suppliers: [], ...options });
  await fillField('Supplier’s name', 'Green Valley Dairy');
  await fillField('Rate per litre', '60');
  return app;
}

async function finishOnboarding() {
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Not now');
}

it('defaults to 1,000 ml every morning', async () => {
  const { api } = await renderFilledFirstStep();

  await finishOnboarding();

  expect(api.getChanges('supplier')).toMatchObject([
    {
      data: {
        ratePerLitreMinor: 6000,
        sessions: 'morning',
        defaultQtyMl: 1000,
        deliveryWeekdays: [1, 2, 3, 4, 5, 6, 7],
      },
    },
  ]);
});

it('leads to Today with the usual quantity prefilled', async () => {
  await renderFilledFirstStep();

  await finishOnboarding();

  expect(screen.getByLabelText('Green Valley Dairy: Quantity in ml')).toHaveDisplayValue('1,000');
});

it("suggests the device's currency", async () => {
  const { api } = await renderFilledFirstStep({
    locale: { regionCode: 'PK', currencyCode: 'PKR' },
  });

  await finishOnboarding();

  expect(api.getChanges('settings')).toMatchObject([{ data: { currency: 'PKR' } }]);
});

it('reads the rate in a currency that is chosen afterwards', async () => {
  const { api } = await renderFilledFirstStep();

  await pressButton('Currency: INR');
  await fillField('Search currency or country', 'uganda');
  await selectOption('UGX');
  await finishOnboarding();

  expect(api.getChanges('supplier')).toMatchObject([{ data: { ratePerLitreMinor: 60 } }]);
});

it.each([
  ['I owe', 124_000],
  ['I paid ahead', -124_000],
])('stores a notebook balance under "%s" as %i', async (direction, initialBalanceMinor) => {
  const { api } = await renderFilledFirstStep();

  await pressButton('Moving from a notebook?');
  await selectOption(direction);
  await fillField('Balance from your notebook', '1,240');
  await finishOnboarding();

  expect(api.getChanges('supplier')).toMatchObject([{ data: { initialBalanceMinor } }]);
});

it('stores two sessions and the chosen weekdays', async () => {
  const { api } = await renderFilledFirstStep();
  await pressButton('Continue');

  await selectOption('Both');
  await fillField('Evening: Quantity in ml', '750');
  await pressControl('checkbox', 'Sunday');
  await pressButton('Continue');
  await pressButton('Not now');

  expect(api.getChanges('supplier')).toMatchObject([
    { data: { sessions: 'both', defaultEveningQtyMl: 750, deliveryWeekdays: [1, 2, 3, 4, 5, 6] } },
  ]);
});

it('schedules the reminder at the chosen time', async () => {
  const { services } = await renderFilledFirstStep();
  await pressButton('Continue');
  await pressButton('Continue');

  await pressButton('Remind me at: 08:00');
  await pickTime('07:30');
  await pressButton('Turn on reminders');

  expect(services.notifier.getScheduled()[0]?.triggerAtMs).toBe(
    Date.parse('2027-01-23T07:30+05:30'),
  );
});

describe('a double tap on the last button', () => {
  async function finishWithDoubleTap() {
    const app = await renderFilledFirstStep();
    await pressButton('Continue');
    await pressButton('Continue');
    await doublePressButton('Turn on reminders');
    return app;
  }

  it('creates one supplier', async () => {
    const { api } = await finishWithDoubleTap();

    expect(api.getChanges('supplier')).toHaveLength(1);
  });

  it('requests permission once', async () => {
    const { services } = await finishWithDoubleTap();

    expect(services.notifier.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('after a restart on the second step', () => {
  beforeEach(async () => {
    const { restartApp } = await renderFilledFirstStep();
    await pressButton('Continue');
    await pressButton(/250 ml more/);
    await restartApp();
  });

  it('resumes that step with its values', () => {
    expect(screen.getByLabelText('Morning: Quantity in ml')).toHaveDisplayValue('1,250');
  });

  it('still has the values of the first step', async () => {
    await pressButton('Back');

    expect(screen.getByLabelText('Supplier’s name')).toHaveDisplayValue('Green Valley Dairy');
  });
});
