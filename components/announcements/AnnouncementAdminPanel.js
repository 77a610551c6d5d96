import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useDeleteAnnouncementMutation } from '../../store/endpoints/announcementsApi';
import { publishAnnouncement } from '../../store/outbox/announcementThunks';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatNumber, formatPeopleCount } from '../../utils/text';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ConfirmDialog from '../common/ConfirmDialog';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import useSnackbar from '../common/useSnackbar';
import ProgressBar from '../status/ProgressBar';

/** The readership of a published announcement and a chief administrator's actions on it. */
const AnnouncementAdminPanel = ({ announcement }) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { showSnackbar } = useSnackbar();
  const [deleteAnnouncement, { isLoading: isDeleting }] = useDeleteAnnouncementMutation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { id, title, pinned, readCount, audienceCount } = announcement;

  const handleTogglePin = async () => {
    try {
      await dispatch(publishAnnouncement({ ...announcement, pinned: !pinned }));
      showSnackbar(pinned ? 'Unpinned' : 'Pinned to the top');
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    }
  };

  const handleDelete = async () => {
    const { error } = await deleteAnnouncement(id);
    setIsConfirmingDeletion(false);
    showSnackbar(error ? getErrorMessage(error) : 'Announcement deleted');
    if (!error) navigation.goBack();
  };

  return (
    <>
      {readCount !== undefined && (
        <Card>
          <AppText weight="medium">
            Read by {formatNumber(readCount)} of {formatPeopleCount(audienceCount)}
          </AppText>
          <ProgressBar value={readCount} total={audienceCount} tone="primary" />
        </Card>
      )}
      <RowGroup>
        <ListRow
          leading={<IconTile icon="create-outline" />}
          title="Edit"
          hasChevron
          onPress={() => navigation.navigate('AnnouncementEditor', { announcement })}
        />
        <ListRow
          leading={<IconTile icon="pin" />}
          title={pinned ? 'Unpin' : 'Pin to the top'}
          onPress={handleTogglePin}
        />
        <ListRow
          leading={<IconTile icon="trash-outline" tone="danger" />}
          title="Delete announcement"
          titleTone="danger"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </RowGroup>
      <ConfirmDialog
        isVisible={isConfirmingDeletion}
        title={`Delete “${title}”?`}
        message="It disappears for everyone. This can’t be undone."
        confirmLabel="Delete"
        isDestructive
        isBusy={isDeleting}
        onConfirm={handleDelete}
        onDismiss={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
};

export default AnnouncementAdminPanel;
