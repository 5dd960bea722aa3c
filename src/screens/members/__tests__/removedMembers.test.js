import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { buildMember } from '../../../../tests/screens/members';
import { renderScreen } from '../../../../tests/screens/renderScreen';
import { RECENT_REMOVED_COUNT } from '../../../hooks/useMembers';
import { MembersScreen } from '../MembersScreen';

const RECENT_MEMBERS = Array.from({ length: RECENT_REMOVED_COUNT }, (_, index) =>
  buildMember({ id: `recent-${index}`, status: 'removed', lastActiveAt: new Date() }),
);

const OLD_MEMBER = buildMember({
  id: 'old',
  name: 'Halima Musa',
  status: 'removed',
  lastActiveAt: subDays(new Date(), 400),
});

function renderMembers(params) {
  const members = [...RECENT_MEMBERS, OLD_MEMBER];
  return renderScreen(MembersScreen, { params, collections: { members } });
}

test('the list opens without the older removed members', async () => {
  await renderMembers();

  expect(screen.getByText('25 members')).toBeOnTheScreen();
});

test('the Removed filter lists every removed member', async () => {
  await renderMembers({ status: 'removed' });

  expect(await screen.findByText('26 members')).toBeOnTheScreen();
});

test('a search finds an older removed member', async () => {
  await renderMembers();

  fireEvent.changeText(screen.getByLabelText('Search by name or phone'), 'halima');

  expect(await screen.findByText('Halima Musa')).toBeOnTheScreen();
});
