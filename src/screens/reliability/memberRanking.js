import { getReliability } from '@vouchline/domain/reliability';
import orderBy from 'lodash/orderBy';

const MAX_RANKED_MEMBER_COUNT = 5;

/**
 * Returns the `{ member, score }` entries farthest above and below `clusterScore`. A member who has
 * been inactive since `startTime`, the start of the window, has no effect on it and is omitted.
 */
export function rankMembers(members, { clusterScore, startTime }) {
  const entries = members
    .filter((member) => member.lastActiveAt >= startTime)
    .map((member) => ({ member, score: getReliability(member)?.score }))
    .filter(({ score }) => score !== undefined);

  function selectEntries(isIncluded, direction) {
    return orderBy(entries.filter(isIncluded), 'score', direction).slice(
      0,
      MAX_RANKED_MEMBER_COUNT,
    );
  }

  return {
    lowering: selectEntries(({ score }) => score < clusterScore, 'asc'),
    lifting: selectEntries(({ score }) => score > clusterScore, 'desc'),
  };
}
