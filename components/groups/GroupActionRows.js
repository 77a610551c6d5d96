import { useNavigation } from '@react-navigation/native';

import { useDeleteGroupMutation, useGetGroupsQuery } from '../../store/endpoints/groupsApi';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { formatPeopleCount } from '../../utils/text';
import ConfirmedActionRow from '../common/ConfirmedActionRow';
import IconRow from '../common/IconRow';
import RowGroup from '../common/RowGroup';
import useSnackbar from '../common/useSnackbar';

/** Leads to the people of a group, or deletes a group that has none. */
const GroupActionRows = ({ group, onDeleted }) => {
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const [deleteGroup] = useDeleteGroupMutation();
  const { id, name } = group;
  // People can be moved out while this screen stays on the stack.
  const { personCount } = useGetGroupsQuery().data?.items.find((item) => item.id === id) ?? group;

  const handleDelete = async () => {
    await deleteGroup(id).unwrap();
    showSnackbar(`${name} deleted`);
    onDeleted();
  };

  return (
    <RowGroup>
      {personCount > 0 ? (
        <IconRow
          icon="people-outline"
          title={formatPeopleCount(personCount)}
          subtitle={ERROR_MESSAGES.group_not_empty}
          onPress={() => navigation.push('People', { group: { id, name } })}
        />
      ) : (
        <ConfirmedActionRow
          isDestructive
          icon="trash-outline"
          title="Delete group"
          dialog={{
            title: `Delete ${name}?`,
            message: 'Earlier readings keep the group’s name. This can’t be undone.',
            confirmLabel: 'Delete',
          }}
          onConfirm={handleDelete}
        />
      )}
    </RowGroup>
  );
};

export default GroupActionRows;
