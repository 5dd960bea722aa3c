import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { pressControl } from '../../../../tests/screens/controls';
import { buildRequest, renderRequest } from '../../../../tests/screens/requests';
import { renderScreen } from '../../../../tests/screens/renderScreen';
import { refuseWith } from '../../../../tests/screens/services';
import { RequestsScreen } from '../RequestsScreen';

const REASON = 'I do not know this person';

async function enterDeclineReason(reason) {
  await pressControl('Decline');
  fireEvent.changeText(screen.getByLabelText('Reason'), reason);
}

describe('list', () => {
  const requests = [
    buildRequest({ id: 'r1', legalName: 'Kunle Ajayi', submittedAt: addDays(new Date(), -3) }),
    buildRequest({ id: 'r2', legalName: 'Zainab Ajayi', kycResult: 'failed' }),
    buildRequest({ id: 'r3', legalName: null, status: 'declined', decidedAt: new Date() }),
  ];

  test('shows pending requests newest first, with KYC state and time left', async () => {
    await renderScreen(RequestsScreen, { collections: { requests } });

    const [first, second] = screen.getAllByRole('button', { name: /Ajayi/ });
    expect(first).toHaveTextContent(/Zainab.*K7QM 4XPD.*ID check failed.*Expires in 14 days/);
    expect(second).toHaveTextContent(/Kunle.*3 days ago.*ID verified/);
  });

  test('shows a decided request whose name was erased', async () => {
    await renderScreen(RequestsScreen, { collections: { requests } });

    await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Decided' })));

    expect(screen.getByText('Former applicant')).toBeOnTheScreen();
  });

  test('offers a new code when no request is pending', async () => {
    const { onNavigate } = await renderScreen(RequestsScreen);

    await pressControl('Create a code');

    expect(onNavigate).toHaveBeenCalledWith('Codes', { isCreating: true });
  });
});

describe('detail', () => {
  test('shows the stored birth date in a time zone west of UTC', async () => {
    await renderRequest({ dob: '1990-03-01' });

    expect(screen.getByText('1 March 1990')).toBeOnTheScreen();
  });

  test('shows the used capacity and remaining room after an approval', async () => {
    await renderRequest({}, { bond: { usedCapacity: 36_000_000 } });

    expect(screen.getByText('₦390,000 of ₦450,000 used. Room for 2 more.')).toBeOnTheScreen();
  });

  test('treats a request past its expiry time as expired before the job has run', async () => {
    const { services } = await renderRequest({ expiresAt: addDays(new Date(), -1) });

    expect(screen.getByText(/^Expired on/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
    expect(services.callFunction).not.toHaveBeenCalled();
  });

  test('removes the images when the request is decided', async () => {
    const { services } = await renderRequest();
    expect(screen.getAllByTestId('signed-image')).toHaveLength(2);

    act(() => services.database.saveRecord('requests', { id: 'request-1', status: 'declined' }));

    expect(screen.queryAllByTestId('signed-image')).toHaveLength(0);
  });

  test('links an approved request to its member', async () => {
    const { onNavigate } = await renderRequest({ status: 'approved', memberId: 'member-1' });

    await pressControl('View member');

    expect(onNavigate).toHaveBeenCalledWith('MemberDetail', { memberId: 'member-1' });
  });

  test('explains KYC fields that retention erased', async () => {
    await renderRequest({ status: 'expired', legalName: null, idType: null, dob: null });

    expect(screen.getByText(/were erased 90 days after/)).toBeOnTheScreen();
  });
});

describe('approval', () => {
  test('is disabled after a failed KYC check', async () => {
    await renderRequest({ kycResult: 'failed' });

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
    expect(screen.getByText(/can’t approve someone whose ID check failed/)).toBeOnTheScreen();
  });

  test('opens the exact top-up that makes the member fit', async () => {
    const { onNavigate } = await renderRequest({}, { bond: { usedCapacity: 45_000_000 } });

    await pressControl('Top up');

    expect(screen.getByText(/Top up your bond by ₦10,714.29 to approve/)).toBeOnTheScreen();
    expect(onNavigate).toHaveBeenCalledWith('TopUp', { amount: 1_071_429 });
  });

  test('opens the bond release that blocks it', async () => {
    const { onNavigate } = await renderRequest({}, { bond: { status: 'release_requested' } });

    await pressControl('Review');

    expect(onNavigate).toHaveBeenCalledWith('BondRelease', undefined);
  });

  test('states the limit and the share before it is confirmed', async () => {
    await renderRequest();

    await pressControl('Approve');

    expect(screen.getByText('₦30,000 operating limit')).toBeOnTheScreen();
    expect(screen.getByText('You earn 5%')).toBeOnTheScreen();
  });
});

describe('decline', () => {
  test.each([
    ['twelve spaces', ' '.repeat(12), 'Give a reason of at least 10 characters.'],
    ['301 characters', 'x'.repeat(301), 'Keep the reason to 300 characters.'],
  ])('rejects a reason of %s without a call', async (_, reason, message) => {
    const declineRequest = jest.fn();
    await renderRequest({}, { callables: { declineRequest } });

    await enterDeclineReason(reason);
    await pressControl('Decline request');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(declineRequest).not.toHaveBeenCalled();
  });

  test('sends the normalized reason and returns to Requests', async () => {
    const declineRequest = jest.fn();
    const { onNavigate } = await renderRequest({}, { callables: { declineRequest } });

    await enterDeclineReason(`  ${REASON}\n`);
    await pressControl('Decline request');

    expect(declineRequest).toHaveBeenCalledWith(expect.objectContaining({ reason: REASON }));
    expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Requests' });
  });

  test('keeps the reason after a failed call', async () => {
    await renderRequest({}, { callables: { declineRequest: refuseWith('rate_limited') } });

    await enterDeclineReason(REASON);
    await pressControl('Decline request');

    expect(screen.getByText(/Too many tries/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue(REASON);
  });

  test('asks before closing with a typed reason, and can keep it', async () => {
    await renderRequest();
    await enterDeclineReason(REASON);

    await pressControl('Close');
    await pressControl('Keep writing');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue(REASON);
    expect(screen.getByText('25/300')).toBeOnTheScreen();
  });
});

describe('images', () => {
  function emitImageEvent(eventName) {
    const [image] = screen.getAllByTestId('signed-image');
    return act(async () => fireEvent(image, eventName, { nativeEvent: {} }));
  }

  test('are never cached', async () => {
    await renderRequest();

    expect(screen.getAllByTestId('signed-image')[0]).toHaveProp('cachePolicy', 'none');
  });

  test('refetch their URLs once after a load error, then offer a retry', async () => {
    const { services } = await renderRequest();

    await emitImageEvent('error');
    await emitImageEvent('error');

    expect(services.callFunction).toHaveBeenCalledTimes(2);
    expect(screen.getByText('Didn’t load. Tap to retry.')).toBeOnTheScreen();
  });

  test('refetch again when a URL that has loaded expires', async () => {
    const { services } = await renderRequest();

    await emitImageEvent('error');
    await emitImageEvent('load');
    await emitImageEvent('error');

    expect(services.callFunction).toHaveBeenCalledTimes(3);
  });

  test('load on retry after the URL request fails', async () => {
    const getKycImageUrls = jest
      .fn(() => ({ idImageUrl: 'https://example.com/id', selfieUrl: 'https://example.com/face' }))
      .mockImplementationOnce(refuseWith('rate_limited'));
    await renderRequest({}, { callables: { getKycImageUrls } });

    await pressControl(/^Selfie.*retry/);

    expect(screen.getAllByTestId('signed-image')).toHaveLength(2);
  });

  test('open in a viewer that the Android back button closes', async () => {
    await renderRequest();
    await pressControl('Selfie');

    fireEvent(screen.getByRole('heading', { name: 'Selfie' }), 'requestClose');

    expect(screen.queryByRole('heading', { name: 'Selfie' })).toBeNull();
  });
});
