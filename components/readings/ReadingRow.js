import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { METHOD_LABELS } from '../../data/labels';
import { useReadingContext } from '../../hooks/useReadingContext';
import { formatRelativeDate } from '../../utils/dateFormat';
import { getLocalTime } from '../../utils/dates';
import { formatProxyLabel, formatSymptomSummary } from '../../utils/readingDetails';
import { joinDetails } from '../../utils/text';
import ListRow from '../common/ListRow';
import FeverPill from '../status/FeverPill';
import Pill from '../status/Pill';
import RecordSyncPill from '../status/RecordSyncPill';
import ReadingValueTitle from './ReadingValueTitle';

/** One reading of a person's history. `children` go under its details. */
const ReadingRow = ({ reading, isDateShown, children }) => {
  const navigation = useNavigation();
  const { today, timezone, viewerId } = useReadingContext();
  const time = getLocalTime(reading.measuredAt, timezone);

  const subtitle = joinDetails(
    isDateShown ? `${formatRelativeDate(reading.localDate, today)} ${time}` : time,
    formatProxyLabel(reading, viewerId) ?? METHOD_LABELS[reading.method],
    formatSymptomSummary(reading.symptoms),
    reading.note && 'Note',
  );

  return (
    <ListRow
      title={<ReadingValueTitle reading={reading} />}
      titleAccessory={
        <>
          {reading.isFever && <FeverPill />}
          {reading.deleted && <Pill label="Deleted" icon="trash-outline" />}
          {reading.isEdited && !reading.deleted && <Pill label="Edited" />}
          <RecordSyncPill record={reading} />
        </>
      }
      subtitle={subtitle}
      hasChevron
      onPress={() => navigation.navigate('ReadingDetail', { readingId: reading.id, reading })}
    >
      {children}
    </ListRow>
  );
};

export default memo(ReadingRow);
