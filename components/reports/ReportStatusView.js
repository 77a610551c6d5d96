import { useMe } from '../../hooks/useMe';
import { useToday } from '../../hooks/useToday';
import { formatDateRange } from '../../utils/dateFormat';
import { getReportGroupLabel, REPORT_FAILURE_MESSAGES } from '../../utils/reports';
import { formatNumber } from '../../utils/text';
import DetailRow from '../common/DetailRow';
import RowGroup from '../common/RowGroup';
import SuccessView from '../common/SuccessView';

const STATUS_VIEWS = {
  queued: {
    icon: 'hourglass-outline',
    tone: 'primary',
    title: 'Preparing your report',
    message: 'You can leave this screen. It will be emailed to you.',
  },
  sent: { title: 'Report sent', message: 'It is attached to an email in your inbox.' },
  failed: { icon: 'alert-circle-outline', tone: 'danger', title: 'Report not sent' },
};

const ReportStatusView = ({ report }) => {
  const { email } = useMe().person;
  const today = useToday();

  return (
    <SuccessView message={REPORT_FAILURE_MESSAGES[report.error]} {...STATUS_VIEWS[report.status]}>
      <RowGroup>
        <DetailRow label="Dates" value={formatDateRange(report.from, report.to, today)} />
        <DetailRow label="Group" value={getReportGroupLabel(report)} />
        {report.status === 'sent' && (
          <DetailRow label="Rows" value={formatNumber(report.rowCount)} />
        )}
        <DetailRow label="Email" value={email} />
      </RowGroup>
    </SuccessView>
  );
};

export default ReportStatusView;
