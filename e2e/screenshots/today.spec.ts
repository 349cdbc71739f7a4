import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('Today, before and after a save', async ({ phone, page, t, captureScreen }) => {
  await phone.openAppSignedIn(await createAccount());
  const saveButton = page.getByRole('button', { name: t('common.save') });
  await expect(saveButton).toBeVisible();
  await captureScreen('today-unsaved');

  await saveButton.click();
  await expect(page.getByText(t('common.change'))).toBeVisible();
  await captureScreen('today-saved');
});
