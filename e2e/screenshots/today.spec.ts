import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { TYPICAL_HOUSEHOLD } from '../support/households';

test('Today', async ({ phone, page, context, t, captureScreen }) => {
  await phone.disableAds();
  await phone.openAppSignedIn(await createAccount(TYPICAL_HOUSEHOLD));
  await expect(page.getByText(t('today.balanceDue'))).toBeVisible();
  await captureScreen('today');

  await context.setOffline(true);
  await phone.tapButton(t('common.save'));
  await expect(page.getByText(t('common.notSynced'))).toBeVisible();
  await captureScreen('today-saved-offline');

  await phone.tapButton(t('fill.open'));
  await captureScreen('today-missed-days');
});

test('Today without a supplier', async ({ phone, page, t, captureScreen }) => {
  await phone.openAppSignedIn(await createAccount({ suppliers: [] }));
  await expect(page.getByText(t('common.noSupplier.title'))).toBeVisible();
  await captureScreen('today-empty');
});
