import { useReadingContext } from '../../hooks/useReadingContext';
import { useGetReadingQuery } from '../../store/endpoints/readingsApi';
import { summariseRevisions } from '../../utils/readingRevisions';
import AppText from '../common/AppText';
import ReadingRow from '../readings/ReadingRow';

/** An edited or deleted reading. Lists omit revisions, so the row fetches who changed what. */
const ChangedReadingRow = ({ reading }) => {
  const context = useReadingContext();
  const { currentData } = useGetReadingQuery(reading.id);
  const hasRevisions = currentData?.revisions.length > 0;

  return (
    <ReadingRow reading={reading} isDateShown>
      {hasRevisions && (
        <AppText variant="small">{summariseRevisions(currentData, context)}</AppText>
      )}
    </ReadingRow>
  );
};

export default ChangedReadingRow;
