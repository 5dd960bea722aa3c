import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { createCallable } from '../lib/callable.js';
import { URL_SIGNING_SECRET } from '../lib/params.js';
import { createScheduledJob } from '../lib/scheduledJob.js';
import { BUILD_TIMEOUT_SECONDS, buildReport } from './buildReport.js';
import { createReportAction } from './createReport.js';
import { deleteExpiredReports } from './deleteExpiredReports.js';
import { failOverdueReports } from './failOverdueReports.js';
import { getReportUrlAction } from './getReportUrl.js';
import { serveReport } from './serveReport.js';

export const createReport = createCallable(createReportAction);
export const getReportUrl = createCallable(getReportUrlAction);

export const onReportCreated = onDocumentCreated(
  {
    document: 'reports/{reportId}',
    // The margin lets a build that times out record its failure.
    timeoutSeconds: BUILD_TIMEOUT_SECONDS + 60,
    memory: '512MiB',
    concurrency: 1,
  },
  (event) => buildReport(event.params.reportId, new Date()),
);

export const downloadReport = onRequest(
  { cors: true, memory: '512MiB', concurrency: 4, secrets: [URL_SIGNING_SECRET] },
  serveReport,
);

export const failOverdueReportsJob = createScheduledJob(
  { schedule: 'every 5 minutes' },
  failOverdueReports,
);

export const deleteExpiredReportsJob = createScheduledJob(
  { schedule: 'every 60 minutes' },
  deleteExpiredReports,
);
