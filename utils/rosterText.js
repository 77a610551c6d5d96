import { formatInlineDate } from './dateFormat';

/** "today", "until tomorrow" or "until 14 Jan" */
export const formatAbsenceEnd = ({ endDate }, today) =>
  endDate === today ? 'today' : `until ${formatInlineDate(endDate, today)}`;
