import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../utils/errorMessage';
import { ReportCard } from './ReportCard';

/** `reportExport` is the result of useReportExport. */
export function ReportList({ query, reportExport, onOpenForm }) {
  const { t } = useTranslation('reports');
  const showToast = useToast();
  const [retryingReportId, setRetryingReportId] = useState(null);
  const pendingReportId = retryingReportId ?? reportExport.sharingReportId;

  async function retryReport(report) {
    setRetryingReportId(report.id);
    const { error } = await reportExport.requestReport(report);
    setRetryingReportId(null);
    if (error) showToast(getErrorMessage(t, error.reason), 'danger');
  }

  return (
    <QueryList
      query={query}
      emptyState={
        <EmptyState
          icon={FileSpreadsheet}
          title={t('empty.title')}
          body={t('empty.body')}
          action={{ label: t('empty.action'), onPress: onOpenForm }}
        />
      }
      renderItem={(report) => (
        <ReportCard
          report={report}
          isBusy={Boolean(pendingReportId)}
          isPending={report.id === pendingReportId}
          onShare={() => reportExport.shareReport(report.id)}
          onRetry={() => retryReport(report)}
        />
      )}
    />
  );
}
