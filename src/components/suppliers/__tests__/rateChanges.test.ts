import { screen } from '@testing-library/react-native';

import { MIN_DATE } from '@/domain/dates';
import {
  fillField,
  pickDate,
  pressButton,
  pressUndo,
  pressControl,
  selectOption,
} from '@test/actions';
import { buildDailyEntries, buildRateChange, SUPPLIER_ID, TODAY } from '@test/factories';
import { renderApp } from '@test/renderApp';

const route = `/settings/supplier?id=${SUPPLIER_ID}`;

describe('changing the rate from 60.00 to 64.00', () => {
  async function startRateChange() {
    const app = await renderApp({ route, entries: buildDailyEntries('2027-01-18', '2027-01-22') });
    await fillField('Rate per litre', '64');
    await pressButton('Save supplier');
    return app;
  }

  async function selectStartDate(date: string) {
    await selectOption('From a date');
    await pickDate(date);
  }

  it('starts today by default', async () => {
    const { api } = await startRateChange();

    await pressButton('Change rate');

    expect(api.getChanges('rateChange')).toMatchObject([
      { data: { ratePerLitreMinor: 6400, effectiveFrom: TODAY } },
    ]);
  });

  it('does not write the supplier record', async () => {
    const { api } = await startRateChange();

    await pressButton('Change rate');

    expect(api.getChanges('supplier')).toEqual([]);
  });

  it('leaves today at the old rate when it starts in the future', async () => {
    await startRateChange();

    await selectStartDate('2027-02-01');
    await pressButton('Change rate');

    expect(screen.getByText('₹60.00 per litre')).toBeOnTheScreen();
  });

  it('leaves saved entries at their rate by default', async () => {
    const { api } = await startRateChange();

    await selectStartDate('2027-01-20');
    await pressButton('Change rate');

    expect(api.getChanges('entry')).toEqual([]);
  });

  it('previews the entries and the change to the balance', async () => {
    await startRateChange();

    await selectStartDate('2027-01-20');

    expect(screen.getByRole('switch', { name: 'Update 3 saved entries' })).toHaveTextContent(
      /Adds ₹12\.00 to what you owe/,
    );
  });

  it('corrects every entry "From the start"', async () => {
    const { api } = await startRateChange();

    await selectOption('From the start');
    await pressControl('switch', 'Update 5 saved entries');
    await pressButton('Change rate');

    expect(api.getChanges('entry')).toHaveLength(5);
  });

  it('reverts the rate and the recomputed entries with one Undo', async () => {
    await startRateChange();
    await selectStartDate('2027-01-20');
    await pressControl('switch', 'Update 3 saved entries');
    await pressButton('Change rate');

    await pressUndo();

    expect(screen.getByText('₹60.00 per litre')).toBeOnTheScreen();
    expect(screen.getByText('5 L · ₹300.00')).toBeOnTheScreen();
  });

  it('recomputes saved entries on request', async () => {
    const { api } = await startRateChange();
    await selectStartDate('2027-01-20');

    await pressControl('switch', 'Update 3 saved entries');
    await pressButton('Change rate');

    expect(api.getChanges('entry').map(({ data }) => data?.rateMinor)).toEqual([6400, 6400, 6400]);
  });
});

it('says that a later change ends a backdated rate', async () => {
  await renderApp({ route, rateChanges: [buildRateChange({ effectiveFrom: '2027-01-09' })] });
  await fillField('Rate per litre', '66');
  await pressButton('Save supplier');

  await selectOption('From a date');
  await pickDate('2027-01-01');

  expect(screen.getByText('₹64.00 still applies from 9 Jan.')).toBeOnTheScreen();
});

describe('removing a rate change', () => {
  async function startRemoval() {
    const app = await renderApp({
      route,
      rateChanges: [buildRateChange({ effectiveFrom: '2027-01-21' })],
      entries: buildDailyEntries('2027-01-21', '2027-01-22', { rateMinor: 6400 }),
    });
    await pressButton('Remove rate: From 21 Jan 2027');
    return app;
  }

  it('returns the form to the preceding rate', async () => {
    await startRemoval();

    await pressButton('Remove rate change');

    expect(screen.getByLabelText('Rate per litre')).toHaveDisplayValue('60.00');
  });

  it('recomputes saved entries on request', async () => {
    const { api } = await startRemoval();

    await pressControl('switch', 'Takes ₹8.00 off what you owe');
    await pressButton('Remove rate change');

    expect(api.getChanges('entry').map(({ data }) => data?.rateMinor)).toEqual([6000, 6000]);
  });
});

it('names no date when removing a change "From the start"', async () => {
  await renderApp({ route, rateChanges: [buildRateChange({ effectiveFrom: MIN_DATE })] });

  await pressButton('Remove rate: From the start');

  expect(screen.getByText('The first rate goes back to ₹60.00 per litre.')).toBeOnTheScreen();
});
