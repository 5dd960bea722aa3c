import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { pressControl } from '../../../../tests/screens/controls';
import { renderScreen } from '../../../../tests/screens/renderScreen';
import { refuseWith } from '../../../../tests/screens/services';
import { CodesScreen } from '../CodesScreen';

function renderWithCode(overrides, options) {
  const code = {
    id: 'K7QM4XPD',
    code: 'K7QM4XPD',
    role: 'rider',
    uses: 3,
    maxUses: 10,
    status: 'active',
    createdAt: new Date(),
    expiresAt: addDays(new Date(), 12),
    ...overrides,
  };
  return renderScreen(CodesScreen, { collections: { codes: [code] }, ...options });
}

test('shows a skeleton while loading', async () => {
  await renderScreen(CodesScreen, { collections: { codes: 'loading' } });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('shows an error, not an empty list, when the listener fails', async () => {
  await renderScreen(CodesScreen, { collections: { codes: 'error' } });

  expect(screen.getByText('We couldn’t load this')).toBeOnTheScreen();
});

test('shows the role, uses and time left of a code', async () => {
  await renderWithCode();

  expect(screen.getByText('Rider · 3/10 uses')).toBeOnTheScreen();
  expect(screen.getByText('Expires in 12 days')).toBeOnTheScreen();
});

test('shows a code past its expiry time as expired before the job has run', async () => {
  await renderWithCode({ expiresAt: addDays(new Date(), -1) });

  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('shares an invitation that contains the code', async () => {
  const { services } = await renderWithCode();

  await pressControl('Share');

  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('K7QM 4XPD'));
});

test('names the range when maxUses exceeds it', async () => {
  await renderScreen(CodesScreen, { params: { isCreating: true } });

  fireEvent.changeText(screen.getByLabelText('How many people'), '51');

  expect(await screen.findByText('Enter a number from 1 to 50.')).toBeOnTheScreen();
});

test('disables creation while offline', async () => {
  await renderScreen(CodesScreen, { params: { isCreating: true }, isOnline: false });

  expect(screen.getByRole('button', { name: 'Create code' })).toBeDisabled();
});

test('explains a refused revocation', async () => {
  await renderWithCode({}, { callables: { revokeClusterCode: refuseWith('code_exhausted') } });

  await pressControl('Revoke');
  await pressControl('Revoke code');

  expect(await screen.findByText('This code is already used up.')).toBeOnTheScreen();
});
