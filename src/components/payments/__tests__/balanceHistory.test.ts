import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { renderApp } from '@test/renderApp';
import { buildThreeMonthHousehold } from '@test/threeMonthHousehold';

beforeEach(async () => {
  await renderApp({ route: '/payments', now: '2026-12-31T21:00', ...buildThreeMonthHousehold() });
  await pressButton('Green Valley Dairy: ₹120.00 due');
});

it.each([
  ['Balance from your notebook', /\+ ₹1,240\.00₹1,240\.00 due/],
  [/^4–31 Dec/, /41 L\+ ₹2,624\.00₹120\.00 due/],
  ['3 Dec', /− ₹5,000\.00₹2,504\.00 advance/],
])('shows the change and running balance of "%s"', (name, expected) => {
  expect(screen.getByRole('button', { name })).toHaveTextContent(expected);
});

it("opens a payment's editor", async () => {
  await pressButton('3 Dec');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5,000.00');
});

it("opens a month's entries", async () => {
  await pressButton(/^3–30 Nov/);

  expect(screen.getByText('34.5 L · ₹2,208.00')).toBeOnTheScreen();
});
