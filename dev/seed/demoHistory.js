import '../loadEnvironment.js';
import { addPeriods, getDayStartTime, getLocalDate } from '@vouchline/domain/periods';
import { addMinutes } from 'date-fns';
import { matureEarnings } from '../../functions/earnings/matureEarnings.js';
import { suspendMemberAction } from '../../functions/members/changeMemberStatus.js';
import { PLATFORM_CONFIG } from '../environment.js';
import { generateJob, selectRandomItem } from '../platform-simulator/taskCatalog.js';
import { callAction, readRecord } from '../server.js';
import { addMember, createCode } from './cluster.js';
import { DEMO_MEMBERS, SUSPENDED_MEMBER_NAME } from './demoPeople.js';
import { linkPayoutAccount, withdrawBalance } from './payments.js';
import { disputeTask, runTask } from './tasks.js';

export const HISTORY_DAY_COUNT = 60;

const TIMELINE_DAY_COUNT = 7;
const SUSPENSION_DAYS_AGO = 5;
const WITHDRAWAL_DAYS_AGO = [40, 26, 12];
const WITHDRAWAL_MULTIPLE = 500_000;

/** A linear congruential generator, so that every run seeds the same figures. */
function createRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

export function getLocalTime(daysAgo, hour) {
  const { timeZone } = PLATFORM_CONFIG;
  const date = addPeriods(getLocalDate(new Date(), timeZone), 'day', -daysAgo);
  return addMinutes(getDayStartTime(date, timeZone), hour * 60);
}

function generateOutcome({ failureRate, ratings }, random) {
  if (random() >= failureRate) return { rating: selectRandomItem(ratings, random) };
  if (random() < 0.6) return { status: 'rejected' };
  return { status: 'cancelled', cancelledBy: 'member', reason: 'Could not get there in time.' };
}

function runDailyTasks(members, daysAgo, random) {
  const workingMembers = members.filter(({ tasksPerDay }) => random() < tasksPerDay);
  return Promise.all(
    workingMembers.map((member) =>
      runTask(member, {
        ...generateJob(member.role, random),
        ...generateOutcome(member, random),
        now: getLocalTime(daysAgo, 10 + random() * 8),
        stepMinutes: 8 + Math.floor(random() * 15),
        hasTimeline: daysAgo <= TIMELINE_DAY_COUNT,
      }),
    ),
  );
}

async function createRecruitmentCodes(managerId, now) {
  const codes = {};
  for (const role of ['rider', 'agent']) {
    const maxUses = DEMO_MEMBERS.filter((member) => member.role === role).length;
    codes[role] = await createCode(managerId, { role, maxUses, expiryDays: 90, now });
  }
  return codes;
}

async function suspendAfterDispute(managerId, member, daysAgo) {
  const job = { title: 'Phone delivery to Ikeja', value: 1_800_000 };
  const task = await runTask(member, { ...job, stepMinutes: 15, now: getLocalTime(daysAgo, 8) });
  const disputeReason = 'The customer says that the parcel never arrived.';
  await disputeTask(task, { reason: disputeReason, now: getLocalTime(daysAgo, 15) });

  const input = { memberId: member.memberId, reason: 'Paused while the Ikeja dispute is checked.' };
  await callAction(suspendMemberAction, managerId, input, getLocalTime(daysAgo, 16));
}

async function withdrawRoundAmount(managerId, now) {
  const { availableBalance } = await readRecord('wallets', managerId);
  const amount = availableBalance - (availableBalance % WITHDRAWAL_MULTIPLE);
  await withdrawBalance(managerId, { amount, now });
}

/** Replays each day up to yesterday in order, and returns the active members. */
export async function seedHistory(managerId) {
  const random = createRandom(20_260_101);
  const codes = await createRecruitmentCodes(managerId, getLocalTime(HISTORY_DAY_COUNT, 6));
  await linkPayoutAccount(managerId, { now: getLocalTime(HISTORY_DAY_COUNT, 6.5) });
  const members = [];

  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo > 0; daysAgo -= 1) {
    for (const person of DEMO_MEMBERS.filter(({ joinedDaysAgo }) => joinedDaysAgo === daysAgo)) {
      const { legalName, role } = person;
      const dob = `${1984 + members.length}-0${1 + (daysAgo % 9)}-${10 + members.length}`;
      const applicant = { legalName, dob, code: codes[role], now: getLocalTime(daysAgo, 7) };
      members.push({ ...person, ...(await addMember(managerId, applicant)) });
    }
    if (daysAgo === SUSPENSION_DAYS_AGO) {
      const index = members.findIndex(({ legalName }) => legalName === SUSPENDED_MEMBER_NAME);
      const [member] = members.splice(index, 1);
      await suspendAfterDispute(managerId, member, daysAgo);
    }
    await runDailyTasks(members, daysAgo, random);
    await matureEarnings({ now: getLocalTime(daysAgo, 19) });
    if (WITHDRAWAL_DAYS_AGO.includes(daysAgo)) {
      await withdrawRoundAmount(managerId, getLocalTime(daysAgo, 20));
    }
  }
  return members;
}
