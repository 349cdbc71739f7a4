import { screen } from '@testing-library/react-native';

import { pickDate, pressButton, selectOption } from '@test/actions';
import { buildEntry, buildRateChange } from '@test/factories';
import { renderApp } from '@test/renderApp';

describe("adding onto today's morning entry", () => {
  const entry = buildEntry();

  async function startSecondMorningEntry() {
    const app = await renderApp({ route: '/entry', entries: [entry] });
    await selectOption('Add');
    await pressButton('Delivery');
    await selectOption('Morning');
    return app;
  }

  it('says beforehand what it replaces', async () => {
    await startSecondMorningEntry();

    expect(screen.getByText('This replaces the saved entry: Morning · 1 L')).toBeOnTheScreen();
  });

  it('updates the existing entry', async () => {
    const { api } = await startSecondMorningEntry();

    await selectOption('2 L');
    await pressButton('Save entry');

    expect(api.getChanges('entry')).toMatchObject([{ id: entry.id, data: { qtyMl: 2000 } }]);
  });
});

describe('moving an entry from 14 to 20 January', () => {
  const route = '/entry?date=2027-01-14';
  const source = buildEntry({ date: '2027-01-14' });
  const destination = buildEntry({ date: '2027-01-20', qtyMl: 500 });

  async function moveEntry() {
    await pressButton('Date');
    await pickDate(destination.date);
    await pressButton('Save entry');
  }

  it('deletes the source', async () => {
    const { api } = await renderApp({ route, entries: [source] });

    await moveEntry();

    expect(api.getChanges('entry')).toContainEqual(
      expect.objectContaining({ id: source.id, data: null }),
    );
  });

  it.each([
    ['takes the rate in force at the destination', false, 6400],
    ['keeps a rate set by hand', true, 6000],
  ])('%s', async (_title, isRateOverridden, rateMinor) => {
    const rateChanges = [buildRateChange({ effectiveFrom: '2027-01-16' })];
    const { api } = await renderApp({
      route,
      rateChanges,
      entries: [{ ...source, isRateOverridden }],
    });

    await moveEntry();

    expect(api.getRequests('PUT /entries/{id}')).toMatchObject([
      { id: destination.id, body: { rateMinor } },
    ]);
  });

  it('replaces a taken destination after confirmation', async () => {
    const { api } = await renderApp({ route, entries: [source, destination] });
    await moveEntry();

    await pressButton('Replace');

    expect(api.getRequests('PUT /entries/{id}')).toMatchObject([
      { id: destination.id, body: { qtyMl: 1000 } },
    ]);
  });

  it('writes nothing if the replacement is cancelled', async () => {
    const { api } = await renderApp({ route, entries: [source, destination] });
    await moveEntry();

    await pressButton('Cancel');

    expect(api.getChanges('entry')).toEqual([]);
  });
});
