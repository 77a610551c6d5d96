import { useReadingContext } from '../../hooks/useReadingContext';
import { useGetReadingQuery } from '../../store/endpoints/readingsApi';
import { summariseRevisions } from '../../utils/readingRevisions';
import ReadingRow from '../readings/ReadingRow';

/** An edited or deleted reading. Lists omit revisions, so the row fetches who changed what. */
const ChangedReadingRow = ({ reading }) => {
  const context = useReadingContext();
  const { currentData } = useGetReadingQuery(reading.id);
  const hasRevisions = currentData?.revisions.length > 0;

  return (
    <ReadingRow
      reading={reading}
      isDateShown
      details={hasRevisions ? summariseRevisions(currentData, context) : undefined}
    />
  );
};

export default ChangedReadingRow;
