import { dateTimeSchema } from '@vouchline/domain/fields';
import { z } from 'zod';
import { collections } from '../../functions/lib/collections.js';
import { loadDocument } from '../../functions/lib/documents.js';
import { firestore } from '../../functions/lib/firebase.js';
import { buildRedemption } from './applicants.js';
import { describeCluster, listManagers } from './clusterQueries.js';
import { JOB_NAMES, runScheduledJobs } from './scheduledJobs.js';
import { buildTask, buildTaskUpdate, toTaskEvent } from './tasks.js';
import { advanceTaskTraffic } from './taskTraffic.js';

const jobRunSchema = z.object({
  now: dateTimeSchema.default(() => new Date()),
  jobNames: z.array(z.enum(JOB_NAMES)).default(JOB_NAMES),
});

async function loadApplicantId(memberId) {
  return (await loadDocument(firestore, collections.members.doc(memberId))).applicantId;
}

/** Each of these sends one event and returns the server's reply, `{ status, body }`. */
function createEventCommands({ sendEvent }) {
  async function sendTask(task) {
    return { ...(await sendEvent('task.updated', task)), taskId: task.taskId };
  }

  return {
    sendEvent: ({ type, data, eventId }) => sendEvent(type, data, { eventId }),
    updateConfig: (changes) => sendEvent('config.updated', changes),
    redeemCode: (applicant) => sendEvent('code.redeemed', buildRedemption(applicant)),
    completeKyc: ({ requestId, result }) => sendEvent('kyc.completed', { requestId, result }),
    approveRelease: ({ managerId }) => sendEvent('bond.release_approved', { managerId }),

    async assignTask({ memberId, ...fields }) {
      return sendTask(buildTask({ applicantId: await loadApplicantId(memberId), ...fields }));
    },

    async moveTask({ taskId, ...changes }) {
      const record = await loadDocument(firestore, collections.tasks.doc(taskId));
      const task = toTaskEvent(record, await loadApplicantId(record.memberId));
      return sendTask(buildTaskUpdate(task, changes));
    },

    async changeMemberLimit({ memberId, operatingLimit }) {
      const applicantId = await loadApplicantId(memberId);
      return sendEvent('member.limit_changed', { applicantId, operatingLimit });
    },

    async penalizeBond({ managerId, amount, reason, memberId }) {
      const applicantId = memberId ? await loadApplicantId(memberId) : undefined;
      return sendEvent('bond.penalized', { managerId, amount, reason, applicantId });
    },
  };
}

function createStateCommands({ inbox, events, payments, push }) {
  return {
    listManagers,
    describeCluster: async ({ managerId }) => ({
      ...(await describeCluster(managerId)),
      paymentControls: payments.getControls(managerId),
      hasEventOutage: events.getOutage(),
    }),
    listMessages: inbox.listMessages,
    listEvents: events.listEvents,
    listPayments: payments.listPayments,
    findPayment: ({ transactionId }) => payments.findPayment(transactionId),
    setPaymentControls: ({ managerId, ...controls }) => payments.setControls(managerId, controls),
    completePayment: ({ transactionId, result }) => payments.completePayment(transactionId, result),
    releasePayments: ({ managerId }) => payments.releasePayments(managerId),
    setEventOutage: ({ isEnabled }) => events.setOutage(isEnabled),
    unregisterPushToken: ({ token, stage }) => push.unregisterToken(token, stage),

    async runScheduledJobs(input) {
      const { jobNames, now } = jobRunSchema.parse(input);
      if (jobNames.includes('reconcilePayments')) await payments.expireCheckouts({ now });
      await runScheduledJobs(jobNames, now);
    },
  };
}

/** The commands of the control API; docs/development.md describes each. */
export function createCommands(simulator) {
  const eventCommands = createEventCommands(simulator);
  return {
    ...eventCommands,
    ...createStateCommands(simulator),
    advanceTaskTraffic: ({ managerId }) =>
      advanceTaskTraffic(managerId, { ...eventCommands, events: simulator.events }),
  };
}
