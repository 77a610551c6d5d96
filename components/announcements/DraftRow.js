import { useNavigation } from '@react-navigation/native';

import { useMe } from '../../hooks/useMe';
import { useToday } from '../../hooks/useToday';
import { formatInlineDate } from '../../utils/dateFormat';
import { getLocalDate } from '../../utils/dates';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RecordSyncPill from '../status/RecordSyncPill';

const DraftRow = ({ draft }) => {
  const navigation = useNavigation();
  const editedDate = getLocalDate(draft.updatedAt, useMe().organisation.timezone);

  return (
    <ListRow
      leading={<IconTile icon="create-outline" tone="neutral" />}
      title={draft.title}
      titleAccessory={<RecordSyncPill record={draft} />}
      subtitle={`Edited ${formatInlineDate(editedDate, useToday())}`}
      hasChevron
      onPress={() => navigation.navigate('AnnouncementEditor', { announcement: draft })}
    />
  );
};

export default DraftRow;
