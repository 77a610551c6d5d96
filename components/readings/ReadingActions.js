import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { useMe } from '../../hooks/useMe';
import { useReadingContext } from '../../hooks/useReadingContext';
import { selectNowMs } from '../../store/deviceSlice';
import { formatInlineInstant } from '../../utils/readingDetails';
import {
  describeRestriction,
  getEditDeadlineMs,
  getReadingRights,
} from '../../utils/readingRights';
import { formatTemperature } from '../../utils/temperature';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import DeleteRecordButton from '../outbox/DeleteRecordButton';
import Banner from '../status/Banner';

/** Edit and Delete where the signed-in person may use them, and the reason where they may not. */
const ReadingActions = ({ reading: { revisions: _revisions, ...reading } }) => {
  const navigation = useNavigation();
  const context = useReadingContext();
  const rights = getReadingRights(reading, useMe().person, useSelector(selectNowMs));
  const deadlineMs = getEditDeadlineMs(reading);
  const isOwn = reading.personId === context.viewerId;
  const value = formatTemperature(reading.valueC);

  const handleEdit = () => navigation.navigate('RecordTemperature', { editedReading: reading });

  return (
    <>
      {!rights.canEdit && <Banner icon="lock-closed" message={describeRestriction(rights)} />}
      {rights.canDelete && (
        <ButtonRow>
          {rights.canEdit && (
            <Button label="Edit" variant="tonal" icon="create-outline" onPress={handleEdit} />
          )}
          <DeleteRecordButton
            kind="reading"
            record={reading}
            label="Delete"
            recordName={
              isOwn ? `your ${value} reading` : `${reading.personName}’s ${value} reading`
            }
            deletedMessage="Reading deleted"
            onDeleted={() => navigation.goBack()}
          />
        </ButtonRow>
      )}
      {rights.canEdit && deadlineMs !== null && (
        <AppText variant="small" tone="secondary" align="center">
          You can change this until {formatInlineInstant(deadlineMs, context)}.
        </AppText>
      )}
    </>
  );
};

export default ReadingActions;
