import { useReadingContext } from '../../hooks/useReadingContext';
import { formatInlineInstant } from '../../utils/readingDetails';
import { describeRestriction, getEditDeadlineMs } from '../../utils/readingRights';
import AppText from '../common/AppText';
import Banner from '../status/Banner';

/** Says until when a reading can be edited, or why it cannot be. */
const ReadingRightsNote = ({ reading, rights }) => {
  const context = useReadingContext();
  const deadlineMs = getEditDeadlineMs(reading);

  if (!rights.canEdit) return <Banner icon="lock-closed" message={describeRestriction(rights)} />;
  if (deadlineMs === null) return null;
  return (
    <AppText variant="small" tone="secondary" align="center">
      You can change this until {formatInlineInstant(deadlineMs, context)}.
    </AppText>
  );
};

export default ReadingRightsNote;
