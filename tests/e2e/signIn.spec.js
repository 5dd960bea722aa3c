import { randomUUID } from 'node:crypto';
import { createCode, createFundedManager } from '../../dev/seed/cluster.js';
import { expect, getButton, getText, test } from './support/fixtures.js';
import {
  createPhoneNumber,
  enterCode,
  enterIncorrectCode,
  enterName,
  getField,
  requestCode,
  signInByPhone,
  signOut,
} from './support/signIn.js';

function getBondSetupTitle(page) {
  return page.getByRole('heading', { name: 'Set up your bond' });
}

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

async function enterCredentials(page, { email, password }) {
  await getButton(page, 'Use a password instead').click();
  await getField(page, 'Email address').fill(email);
  await getField(page, 'Password').fill(password);
}

test('acceptance 1: a new account reaches Bond setup and cannot open Home', async ({ page }) => {
  await signInByPhone(page, createPhoneNumber());
  await enterName(page, 'Kelechi Eze');
  await expect(getBondSetupTitle(page)).toBeVisible();

  for (const path of ['/', '/wallet']) {
    await page.goto(path);
    await expect(getBondSetupTitle(page)).toBeVisible();
    await expect(getText(page, 'Home', { exact: true })).toHaveCount(0);
  }
});

test('an emailed code signs in after an incorrect one and opens the deep link', async ({
  page,
}) => {
  const { email } = await createFundedManager();
  await page.goto('/codes');
  await page.getByRole('tab', { name: 'Email' }).click();
  await getField(page, 'Email address').fill(email);
  const code = await requestCode(page, email);

  await enterIncorrectCode(page, code);
  await expect(getText(page, 'That code isn’t right')).toBeVisible();
  await enterCode(page, code);

  await expect(getText(page, 'Invite your first member')).toBeVisible();
});

test('a password still signs in after its email is confirmed by code', async ({ page }) => {
  const login = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  await page.goto('/settings');
  await enterCredentials(page, login);
  await page.getByRole('tab', { name: 'I’m new' }).click();
  await getButton(page, 'Create account').click();
  await enterName(page, 'Kelechi Eze');

  await getButton(page, 'Profile: Kelechi Eze').click();
  await getButton(page, 'Confirm email').click();
  await enterCode(page, await requestCode(page, login.email));
  await expect(getText(page, 'Email confirmed')).toBeVisible();
  await expect(getButton(page, 'Confirm email')).toHaveCount(0);
  await getButton(page, 'Back').click();
  await signOut(page);

  await enterCredentials(page, login);
  await getButton(page, 'Sign in').click();
  await expect(getBondSetupTitle(page)).toBeVisible();
});

test('the next account on a device sees and stores nothing of the first', async ({ page }) => {
  const [firstPhone, secondPhone] = [createPhoneNumber(), createPhoneNumber()];
  const first = await createFundedManager({ displayName: 'Folake Ade', phone: firstPhone });
  const code = await createCode(first.managerId);
  await createFundedManager({ displayName: 'Sani Bello', phone: secondPhone });
  const firstAccountData = new RegExp(
    [first.managerId, firstPhone.slice(1), 'Folake', code].join('|'),
  );
  await page.goto('/codes');
  await signInByPhone(page, firstPhone);
  await expect.poll(() => readStorage(page)).toContain(code);

  await page.goto('/settings');
  await signOut(page);
  await expect.poll(() => readStorage(page)).not.toMatch(firstAccountData);
  await signInByPhone(page, secondPhone);

  await expect(getText(page, 'Sani', { exact: true })).toBeVisible();
  await expect(page.locator('body')).not.toContainText(firstAccountData);
  expect(await readStorage(page)).not.toMatch(firstAccountData);
});
