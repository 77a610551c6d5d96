import { z } from 'zod';

import { MAX_REPORT_DAYS } from '../data/limits';
import { refineDateRange } from './fieldSchemas';

export const reportSchema = refineDateRange(
  z.object({ from: z.string(), to: z.string(), groupId: z.string().nullable() }),
  { startField: 'from', endField: 'to', maxDayCount: MAX_REPORT_DAYS },
);

export const REPORT_FAILURE_MESSAGES = {
  report_too_large: 'The report is too large to email. Choose a shorter range or one group.',
  requester_not_chief_admin: 'It was not sent, because you were not a chief administrator then.',
  delivery_failed: 'The email could not be delivered. Try again in a moment.',
};

export const REPORT_REQUEST_MESSAGES = {
  network_error: 'Exporting needs a connection. Check yours and try again.',
  not_found: 'That group no longer exists. Choose another.',
};

/** Sending the same report again cannot succeed when it was too large. */
export const canRetryReport = ({ status, error }) =>
  status === 'failed' && error !== 'report_too_large';

export const getReportGroupLabel = ({ groupName }) => groupName ?? 'All groups';
