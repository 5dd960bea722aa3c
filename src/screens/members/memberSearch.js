// Node imports this module directly in the benchmark, so relative imports keep their extension.
import { findAttentionCause } from '@vouchline/domain/members';
import { getReliability } from '@vouchline/domain/reliability';
import { getCountries, getCountryCallingCode } from 'libphonenumber-js';
import { normalizeSearchText } from '../../utils/search.js';

const MEMBER_STATUSES = ['active', 'suspended', 'removed'];

export const STATUS_FILTERS = ['attention', ...MEMBER_STATUSES];

const CALLING_CODES = new Set(getCountries().map((country) => getCountryCallingCode(country)));
const CALLING_CODE_LENGTHS = [1, 2, 3];
const NO_SCORE = -1;

function compareNames(first, second) {
  return Number(first.name > second.name) - Number(first.name < second.name);
}

const COMPARATORS = {
  reliability: (first, second) =>
    first.statusRank - second.statusRank || second.score - first.score,
  earnings: (first, second) => second.member.earnedAmount - first.member.earnedAmount,
  name: compareNames,
  newest: (first, second) => second.joinedTime - first.joinedTime,
};

export const SORT_ORDERS = Object.keys(COMPARATORS);

/** Returns an E.164 `phone` with and without a trunk zero; any way to type it is a substring. */
function buildPhoneKey(phone) {
  const digits = phone.slice(1);
  const codeLength = CALLING_CODE_LENGTHS.find((length) =>
    CALLING_CODES.has(digits.slice(0, length)),
  );
  return `00${digits} 00${digits.slice(0, codeLength)}0${digits.slice(codeLength)}`;
}

// A snapshot replaces only the changed records, so the others keep their entry.
const entriesByMember = new WeakMap();

function getIndexEntry(member) {
  if (!entriesByMember.has(member)) {
    entriesByMember.set(member, {
      member,
      name: normalizeSearchText(member.name),
      phoneKey: member.phone ? buildPhoneKey(member.phone) : '',
      score: getReliability(member)?.score ?? NO_SCORE,
      statusRank: MEMBER_STATUSES.indexOf(member.status),
      joinedTime: member.joinedAt.getTime(),
    });
  }
  return entriesByMember.get(member);
}

/** Normalizes and sorts once per snapshot, so that a keystroke only filters. */
export function buildMemberIndex(members, sortOrder) {
  const compareEntries = COMPARATORS[sortOrder];
  return members
    .map(getIndexEntry)
    .sort((first, second) => compareEntries(first, second) || compareNames(first, second));
}

function matchesStatus(member, status, now) {
  return status === 'attention'
    ? findAttentionCause(member, now) !== null
    : member.status === status;
}

/** The words of `text` match the name in any order, and its digits match the phone number. */
export function searchMembers(memberIndex, { text = '', role = null, status = null, now }) {
  const digits = text.replace(/\D/g, '');
  const words = normalizeSearchText(text.replace(/[\d+()]/g, ' ')).split(' ');

  return memberIndex
    .filter(
      ({ member, name, phoneKey }) =>
        (!role || member.role === role) &&
        (!status || matchesStatus(member, status, now)) &&
        phoneKey.includes(digits) &&
        words.every((word) => name.includes(word)),
    )
    .map(({ member }) => member);
}
