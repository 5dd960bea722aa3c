import { MAX_REPORT_DAYS } from '@vouchline/domain/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MutationButton } from '../../components/MutationButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useReportList } from '../../hooks/useReports';
import { getErrorMessage } from '../../utils/errorMessage';
import { ReportForm } from './ReportForm';
import { ReportList } from './ReportList';
import { useReportExport } from './useReportExport';
import { useReportForm } from './useReportForm';

const VIEWS = ['form', 'list'];

export function ReportsScreen() {
  const { t } = useTranslation('reports');
  const query = useReportList();
  const form = useReportForm();
  const reportExport = useReportExport(query);
  const [view, setView] = useState('form');

  async function submitForm() {
    const { isSuccess } = await reportExport.requestReport(form.input);
    if (isSuccess) setView('list');
  }

  const toolbar = (
    <SegmentedControl
      label={t('title')}
      options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
      value={view}
      onChange={setView}
    />
  );

  if (view === 'list') {
    return (
      <Screen isList title={t('title')} query={query} toolbar={toolbar}>
        <ReportList query={query} reportExport={reportExport} onOpenForm={() => setView('form')} />
      </Screen>
    );
  }

  const footer = (
    <MutationButton
      mutation={reportExport.createReport}
      namespace="reports"
      label={t('form.submit')}
      disabledReason={
        form.violation && getErrorMessage(t, form.violation, { maxDays: MAX_REPORT_DAYS })
      }
      onPress={submitForm}
    />
  );
  return (
    <Screen title={t('title')} toolbar={toolbar} footer={footer}>
      <ReportForm form={form} />
    </Screen>
  );
}
