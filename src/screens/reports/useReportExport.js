import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallable } from '../../hooks/useMutation';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../utils/errorMessage';
import { getReportStatus } from './reportStatus';

function useReportSharing() {
  const { t } = useTranslation('reports');
  const { files } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const getReportUrl = useCallable('getReportUrl');
  const [sharingReportId, setSharingReportId] = useState(null);

  // Not part of the mutation: a large file on a weak connection can outlast its timeout.
  async function shareFile({ url, fileName }) {
    try {
      const uri = await files.downloadReport({ url, fileName });
      if (navigation.isFocused()) await files.shareReport({ uri, fileName });
    } catch {
      showToast(t('errors.download_failed'), 'danger');
    }
  }

  async function shareReport(reportId) {
    setSharingReportId(reportId);
    const { isSuccess, result, error } = await getReportUrl.run({ reportId });
    if (isSuccess) await shareFile(result);
    if (error) showToast(getErrorMessage(t, error.reason), 'danger');
    setSharingReportId(null);
  }

  return { sharingReportId, shareReport };
}

/** Requests and shares reports. The one just requested is shared once `query` lists it as ready. */
export function useReportExport(query) {
  const isFocused = useIsFocused();
  const createReport = useCallable('createReport');
  const { sharingReportId, shareReport } = useReportSharing();
  const [requestedReportId, setRequestedReportId] = useState(null);
  const sharedReportId = useRef(null);

  async function requestReport({ type, from, to }) {
    const outcome = await createReport.run({ type, from, to });
    if (outcome.isSuccess) setRequestedReportId(outcome.result.reportId);
    return outcome;
  }

  const requestedReport = query.data?.find(({ id }) => id === requestedReportId);
  const shareRequestedReport = useEffectEvent(() => {
    const isReady = getReportStatus(requestedReport, new Date()) === 'ready';
    if (!isReady || sharedReportId.current === requestedReportId) return;
    sharedReportId.current = requestedReportId;
    shareReport(requestedReportId);
  });
  useEffect(() => {
    if (requestedReport && isFocused && !sharingReportId) shareRequestedReport();
  }, [isFocused, requestedReport, sharingReportId]);

  return { createReport, requestReport, sharingReportId, shareReport };
}
