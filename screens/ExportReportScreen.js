import { useState } from 'react';
import { useSelector } from 'react-redux';

import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import ButtonRow from '../components/common/ButtonRow';
import QueryList from '../components/common/QueryList';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import SectionHeader from '../components/common/SectionHeader';
import useSnackbar from '../components/common/useSnackbar';
import FormError from '../components/form/FormError';
import ReportFields from '../components/reports/ReportFields';
import ReportRow from '../components/reports/ReportRow';
import ReportStatusView from '../components/reports/ReportStatusView';
import Banner from '../components/status/Banner';
import { useRecentReports } from '../hooks/useRecentReports';
import { useServerForm } from '../hooks/useServerForm';
import { useToday } from '../hooks/useToday';
import { selectIsOnline } from '../store/deviceSlice';
import { useCreateReportMutation } from '../store/endpoints/reportsApi';
import { getErrorMessage } from '../utils/errorMessages';
import { DEFAULT_PERIOD, getListRange } from '../utils/recordsPeriod';
import { canRetryReport, REPORT_REQUEST_MESSAGES, reportSchema } from '../utils/reports';

const ExportReportScreen = ({ navigation, route }) => {
  const today = useToday();
  const isOnline = useSelector(selectIsOnline);
  const { showSnackbar } = useSnackbar();
  const query = useRecentReports();
  const [createReport, { isLoading: isRequesting }] = useCreateReportMutation();
  const [requestedReport, setRequestedReport] = useState(null);

  const requestReport = async (values) => setRequestedReport(await createReport(values).unwrap());

  const { from, to, groupId = null } = route.params ?? getListRange(DEFAULT_PERIOD, today);
  const form = useServerForm({
    schema: reportSchema,
    defaultValues: { from, to, groupId },
    onSubmit: requestReport,
    errorMessages: REPORT_REQUEST_MESSAGES,
  });

  const handleRetry = (report) =>
    requestReport(report).catch((error) =>
      showSnackbar(getErrorMessage(error, REPORT_REQUEST_MESSAGES)),
    );

  const header = <ScreenHeader title="Export report" />;

  if (requestedReport) {
    const report = query.data?.items.find(({ id }) => id === requestedReport.id) ?? requestedReport;
    const footer = (
      <ButtonRow>
        <Button label="New report" variant="tonal" onPress={() => setRequestedReport(null)} />
        {canRetryReport(report) ? (
          <Button label="Retry" isBusy={isRequesting} onPress={() => handleRetry(report)} />
        ) : (
          <Button label="Done" onPress={() => navigation.goBack()} />
        )}
      </ButtonRow>
    );
    return (
      <Screen header={header} footer={footer}>
        <ReportStatusView report={report} />
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <>
          <FormError message={form.submitError} />
          <Button
            label="Email report"
            icon="mail-outline"
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <QueryList
        query={query}
        items={query.data?.items}
        renderItem={({ item }) => (
          <ReportRow report={item} isRetryDisabled={isRequesting} onRetry={handleRetry} />
        )}
        staleMessage={null}
        header={
          <>
            {!isOnline && (
              <Banner
                tone="warning"
                icon="cloud-offline-outline"
                message="You’re offline. Exporting needs a connection."
              />
            )}
            <ReportFields form={form} />
            <SectionHeader title="Recent reports" />
          </>
        }
        empty={
          <AppText variant="small" tone="secondary">
            No reports yet — tap Email report.
          </AppText>
        }
      />
    </Screen>
  );
};

export default ExportReportScreen;
