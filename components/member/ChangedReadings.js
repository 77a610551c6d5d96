import { useState } from 'react';

import { useToday } from '../../hooks/useToday';
import { listChangedReadings } from '../../utils/readingRevisions';
import getQueryState from '../common/getQueryState';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import Banner from '../status/Banner';
import ChangedReadingRow from './ChangedReadingRow';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 10;

/** A person's edited and deleted readings. It renders nothing when there are none. */
const ChangedReadings = ({ readings, deletedQuery }) => {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { data, isFailed } = getQueryState(deletedQuery);
  const changedReadings = listChangedReadings(readings, data?.items ?? [], useToday());

  if (changedReadings.length === 0 && !isFailed) return null;

  return (
    <>
      <SectionHeader
        title="Edits and deletions"
        actionLabel={changedReadings.length > rowCount ? 'Show more' : undefined}
        onAction={() => setRowCount(rowCount + ROW_COUNT_STEP)}
      />
      {isFailed && (
        <Banner
          tone="warning"
          message="Deleted readings didn’t load."
          actionLabel="Retry"
          onAction={() => deletedQuery.refetch()}
        />
      )}
      {changedReadings.length > 0 && (
        <RowGroup>
          {changedReadings.slice(0, rowCount).map((reading) => (
            <ChangedReadingRow key={`${reading.id}/${reading.updatedAt}`} reading={reading} />
          ))}
        </RowGroup>
      )}
    </>
  );
};

export default ChangedReadings;
