import { z } from 'zod';
import { amountSchema, dateTimeSchema, idSchema, normalizedTextSchema } from './fields.js';

export const LIVE_TASK_STATUSES = ['assigned', 'in_progress', 'proof_submitted'];
export const TASK_STATUSES = [...LIVE_TASK_STATUSES, 'verified', 'rejected', 'cancelled'];

export const MAX_RECENT_VERSION_COUNT = 50;

const MS_PER_MINUTE = 60_000;

const proofUrlSchema = z.url({ protocol: /^https?$/, error: 'url_invalid' }).max(2048);

export const taskUpdatedSchema = z.object({
  taskId: idSchema,
  version: z.int().nonnegative(),
  applicantId: idSchema,
  title: normalizedTextSchema.min(1, 'title_required').max(200, 'title_too_long'),
  value: amountSchema,
  status: z.enum(TASK_STATUSES),
  assignedAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
  proofUrls: z.array(proofUrlSchema).max(20).nullish(),
  rating: z.int().min(1).max(5).nullish(),
  reason: normalizedTextSchema.max(1000, 'reason_too_long').nullish(),
  cancelledBy: z.enum(['member', 'customer', 'platform']).nullish(),
});

export function isTaskLive(task) {
  return LIVE_TASK_STATUSES.includes(task.status);
}

export function isTaskStalled(task, stalledTaskMinutes, now) {
  return isTaskLive(task) && now - task.updatedAt >= stalledTaskMinutes * MS_PER_MINUTE;
}

/**
 * Keeps the highest versions and the first and last verified ones, which the earning depends on.
 * The kept set is the same in any insertion order.
 */
function insertTimelineEntry(timeline, { version, status, value, updatedAt }) {
  if (timeline.some((entry) => entry.version === version)) return timeline;

  const entries = [...timeline, { version, status, value, updatedAt }];
  entries.sort((first, second) => first.version - second.version);
  const verifiedEntries = entries.filter((entry) => entry.status === 'verified');
  return entries.filter(
    (entry, index) =>
      index >= entries.length - MAX_RECENT_VERSION_COUNT ||
      entry === verifiedEntries[0] ||
      entry === verifiedEntries.at(-1),
  );
}

/** Returns the time of the first entry in the sequence of equal statuses that ends at `endIndex`. */
function getStatusStartTime(timeline, endIndex) {
  let index = endIndex;
  while (timeline[index - 1]?.status === timeline[endIndex].status) index -= 1;
  return timeline[index].updatedAt;
}

function deriveVerification(timeline) {
  const statuses = timeline.map((entry) => entry.status);
  const verifiedIndex = statuses.lastIndexOf('verified');
  if (verifiedIndex < 0) return { verifiedAt: null, verifiedValue: null, isDisputed: false };

  return {
    verifiedAt: getStatusStartTime(timeline, verifiedIndex),
    verifiedValue: timeline[verifiedIndex].value,
    isDisputed: statuses.includes('rejected', verifiedIndex),
  };
}

function selectVersionFields(update) {
  const { version, title, value, status, assignedAt, updatedAt } = update;
  return {
    version,
    title,
    value,
    status,
    assignedAt,
    updatedAt,
    proofUrls: update.proofUrls ?? [],
    rating: update.rating ?? null,
    reason: update.reason || null,
    cancelledBy: update.cancelledBy ?? null,
    isStallReported: false,
  };
}

/**
 * Applies a `task.updated` event to `task` (null for a new task). The highest version supplies the
 * fields and the rest is derived from the timeline, so any delivery order gives the same result.
 */
export function mergeTaskUpdate(task, update) {
  const timeline = insertTimelineEntry(task?.timeline ?? [], update);
  const isLatestVersion = !task || update.version > task.version;
  return {
    ...task,
    ...(isLatestVersion && selectVersionFields(update)),
    ...deriveVerification(timeline),
    statusChangedAt: getStatusStartTime(timeline, timeline.length - 1),
    timeline,
  };
}
