import { buildMember } from '../../../../tests/screens/members';
import { buildMemberIndex, searchMembers } from '../memberSearch';

function listNames(records, criteria, sortOrder = 'name') {
  const memberIndex = buildMemberIndex(records.map(buildMember), sortOrder);
  return searchMembers(memberIndex, criteria).map(({ name }) => name);
}

describe('text', () => {
  const other = { name: 'Sani Musa', phone: null };

  test.each([
    ['olaolu', 'Ọláolú Adéyẹmí'],
    ['  ADEYEMI   ọlá ', 'Ọláolú Adéyẹmí'],
    ['danjuma', 'Ɗanjuma Bello'],
    ['ngang’a', "Peter Ng'ang'a"],
    ['jean paul', 'Jean-Paul Kouassi'],
  ])('%j finds %s', (text, name) => {
    expect(listNames([{ name }, other], { text })).toEqual([name]);
  });

  test.each([
    '0803 000 0142',
    '+234 (0) 803-000-0142',
    '2348030000142',
    '00234 803',
    '803.000',
    '0142',
    'chidi 0803',
  ])('%j finds +2348030000142', (text) => {
    const records = [{ name: 'Chidi Eze', phone: '+2348030000142' }, other];

    expect(listNames(records, { text })).toEqual(['Chidi Eze']);
  });

  test.each(['0804', 'chidi musa', '[a-z]*'])('%j finds no one', (text) => {
    expect(listNames([{ name: 'Chidi Eze' }, other], { text })).toEqual([]);
  });
});

test('combines the role and status filters', () => {
  const records = [
    { name: 'Ada', role: 'agent', status: 'suspended' },
    { name: 'Bayo', role: 'rider', status: 'suspended' },
    { name: 'Chidi', role: 'rider', status: 'active' },
  ];

  expect(listNames(records, { role: 'rider', status: 'suspended' })).toEqual(['Bayo']);
});

describe('order', () => {
  const records = [
    { name: 'Zainab', jobsCompleted: 5, earnedAmount: 100 },
    { name: 'Émeka', jobsCompleted: 50, rejectedCount: 20, earnedAmount: 900 },
    { name: 'Femi', joinedAt: new Date('2026-06-01') },
    { name: 'ada', status: 'suspended', jobsCompleted: 9, earnedAmount: 300 },
  ];

  test.each([
    ['reliability', ['Zainab', 'Émeka', 'Femi', 'ada']],
    ['earnings', ['Émeka', 'ada', 'Zainab', 'Femi']],
    ['name', ['ada', 'Émeka', 'Femi', 'Zainab']],
    ['newest', ['Femi', 'ada', 'Émeka', 'Zainab']],
  ])('by %s', (sortOrder, expectedNames) => {
    expect(listNames(records, {}, sortOrder)).toEqual(expectedNames);
  });
});
