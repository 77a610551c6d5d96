import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { useMe } from '../../hooks/useMe';
import { getLocalTime } from '../../utils/dates';
import { formatSymptomSummary } from '../../utils/readingDetails';
import { formatReferenceNumber } from '../../utils/rosterText';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import ListRow from '../common/ListRow';
import TemperatureValue from '../readings/TemperatureValue';
import Pill from '../status/Pill';
import RecordSyncPill from '../status/RecordSyncPill';

const RecordRow = ({ reading }) => {
  const navigation = useNavigation();
  const { timezone } = useMe().organisation;

  return (
    <ListRow
      leading={<Avatar name={reading.personName} />}
      title={reading.personName}
      titleAccessory={
        <>
          {Boolean(reading.referenceNumber) && (
            <AppText variant="caption" tone="secondary">
              {formatReferenceNumber(reading)}
            </AppText>
          )}
          {reading.deleted && <Pill label="Deleted" icon="trash-outline" />}
          <RecordSyncPill record={reading} />
        </>
      }
      subtitle={joinDetails(
        getLocalTime(reading.measuredAt, timezone),
        reading.groupName,
        reading.isProxy && 'Filled in',
        reading.isEdited && 'Edited',
        formatSymptomSummary(reading.symptoms),
      )}
      trailing={<TemperatureValue valueC={reading.valueC} isFever={reading.isFever} />}
      onPress={() => navigation.navigate('ReadingDetail', { readingId: reading.id, reading })}
    />
  );
};

export default memo(RecordRow);
