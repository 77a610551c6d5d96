import { useNavigation } from '@react-navigation/native';

import { useMe } from '../../hooks/useMe';
import { formatTemperature } from '../../utils/temperature';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import DeleteRecordButton from '../outbox/DeleteRecordButton';

/** Delete, and Edit when `canEdit`. The revisions are left out of what the outbox stores. */
const ReadingActions = ({ reading: { revisions: _revisions, ...reading }, canEdit }) => {
  const navigation = useNavigation();
  const owner = reading.personId === useMe().person.id ? 'your' : `${reading.personName}’s`;

  return (
    <ButtonRow>
      {canEdit && (
        <Button
          label="Edit"
          variant="tonal"
          icon="create-outline"
          onPress={() => navigation.navigate('RecordTemperature', { editedReading: reading })}
        />
      )}
      <DeleteRecordButton
        kind="reading"
        record={reading}
        label="Delete"
        recordName={`${owner} ${formatTemperature(reading.valueC)} reading`}
        deletedMessage="Reading deleted"
        onDeleted={() => navigation.goBack()}
      />
    </ButtonRow>
  );
};

export default ReadingActions;
