import { createSchool, enrolInMfa, openLink, submitNewPassword } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test("a new school's principal activates from the CLI's link", async ({ phone, backend }) => {
  const link = await createSchool(backend, 'saeed+dawam@fajr.example');
  await phone.launch();
  await openLink(phone, link);
  // The reload makes the link the one that launches the app.
  await phone.page.reload();

  await submitNewPassword(phone);
  await enrolInMfa(phone);

  await expect(phone.page.getByRole('tablist')).toBeVisible();
});

test('a teacher signs in with the code that a deputy was shown', async ({ phone, secondPhone }) => {
  const { t } = phone;
  await phone.launch('deputy');
  await phone.navigate('StaffForm');
  await phone.getField(t('common.labels.name')).fill('فهد المطيري');
  await phone.getField(t('common.labels.email')).fill('fahad@ufuq.example');
  await phone.getButton(t('common.actions.save')).click();
  const shownCode = await phone.getText(/\w{4}-\w{4}-\w{4}/).innerText();

  await secondPhone.launch();
  await secondPhone.getField(t('common.labels.email')).fill('fahad@ufuq.example');
  await secondPhone.getButton(t('accounts.forgot.link')).click();
  await secondPhone.getButton(t('accounts.forgot.haveCode')).click();
  await secondPhone.getField(t('accounts.activate.code')).fill(shownCode);
  await submitNewPassword(secondPhone);

  await expect(secondPhone.page.getByRole('tablist')).toBeVisible();
});
