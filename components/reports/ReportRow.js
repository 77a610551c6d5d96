import { useReadingContext } from '../../hooks/useReadingContext';
import { formatDateRange } from '../../utils/dateFormat';
import { formatInstant } from '../../utils/readingDetails';
import { canRetryReport, getReportGroupLabel, REPORT_FAILURE_MESSAGES } from '../../utils/reports';
import { formatCount, joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import Pill from '../status/Pill';

const STATUS_PILLS = {
  queued: { label: 'Queued', tone: 'warning', icon: 'time' },
  sent: { label: 'Sent', tone: 'success', icon: 'checkmark-circle' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle' },
};

const ReportRow = ({ report, isRetryDisabled, onRetry }) => {
  const context = useReadingContext();
  const dates = formatDateRange(report.from, report.to, context.today);

  return (
    <ListRow
      title={dates}
      titleAccessory={<Pill {...STATUS_PILLS[report.status]} />}
      subtitle={joinDetails(
        getReportGroupLabel(report),
        report.status === 'sent' && formatCount(report.rowCount, 'row'),
        formatInstant(report.createdAt, context),
      )}
      action={
        canRetryReport(report) && (
          <Button
            isSmall
            variant="tonal"
            label="Retry"
            aria-label={`Retry the report for ${dates}`}
            isDisabled={isRetryDisabled}
            onPress={() => onRetry(report)}
          />
        )
      }
    >
      {report.status === 'failed' && (
        <AppText variant="small" tone="danger">
          {REPORT_FAILURE_MESSAGES[report.error]}
        </AppText>
      )}
    </ListRow>
  );
};

export default ReportRow;
