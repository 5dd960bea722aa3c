import { getButton, getText, test } from '../e2e/support/fixtures.js';
import {
  createPhoneNumber,
  enterCode,
  enterIncorrectCode,
  getField,
  requestCode,
} from '../e2e/support/signIn.js';
import { captureScreen } from './support/captureScreen.js';

test('sign-in by code', async ({ page }) => {
  const phone = createPhoneNumber();
  await page.goto('/');
  await getField(page, 'Phone number').fill('0803 000 0142');
  await captureScreen(page, 'sign-in');

  await getButton(page, /^Country/).click();
  await captureScreen(page, 'sign-in-country');
  await getButton(page, 'Close').click();

  await getField(page, 'Phone number').fill(phone);
  const code = await requestCode(page, phone);
  await enterCode(page, code.slice(0, 4));
  await captureScreen(page, 'sign-in-code');

  await enterIncorrectCode(page, code);
  await getText(page, 'That code isn’t right').waitFor();
  await captureScreen(page, 'sign-in-code-error');

  await enterCode(page, code);
  await getField(page, 'Full name').fill('Kelechi Eze');
  await captureScreen(page, 'sign-in-name');
});

test('sign-in by password', async ({ page, context }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Email' }).click();
  await getField(page, 'Email address').fill('kelechi@example');
  await getButton(page, 'Send code').click();
  await context.setOffline(true);
  await captureScreen(page, 'sign-in-offline');
  await context.setOffline(false);

  await getButton(page, 'Use a password instead').click();
  await getField(page, 'Email address').fill('kelechi@example.com');
  await getField(page, 'Password').fill('incorrect');
  await getButton(page, 'Sign in').click();
  await getText(page, 'don’t match').waitFor();
  await captureScreen(page, 'sign-in-password');

  await page.getByRole('tab', { name: 'I’m new' }).click();
  await captureScreen(page, 'sign-in-sign-up');

  await page.getByRole('tab', { name: 'I have an account' }).click();
  await getButton(page, 'Forgot your password?').click();
  await captureScreen(page, 'sign-in-reset');

  await getButton(page, 'Send link').click();
  await getText(page, 'Check your email').waitFor();
  await captureScreen(page, 'sign-in-reset-sent');
});
