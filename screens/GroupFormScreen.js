import FormScreen from '../components/form/FormScreen';
import TextField from '../components/form/TextField';
import AdminsField from '../components/groups/AdminsField';
import GroupActionRows from '../components/groups/GroupActionRows';
import ScheduleFields from '../components/groups/ScheduleFields';
import ConnectionNotice from '../components/status/ConnectionNotice';
import { MAX_GROUP_NAME_LENGTH } from '../data/limits';
import { useCreateGroupMutation, useUpdateGroupMutation } from '../store/endpoints/groupsApi';
import { getChangedFields } from '../utils/changedFields';
import { createGroupInput, getGroupFormValues, groupSchema } from '../utils/groups';

const ERROR_FIELDS = { person_not_active: 'admins' };
const ERROR_MESSAGES = {
  person_not_active: 'Someone you added has been deactivated. Remove them.',
};

const GroupFormScreen = ({ route }) => {
  const group = route.params?.group;
  const [createGroup] = useCreateGroupMutation();
  const [updateGroup] = useUpdateGroupMutation();
  const defaultValues = getGroupFormValues(group);

  const handleSubmit = (values) => {
    const input = createGroupInput(values);
    if (!group) return createGroup(input).unwrap();
    const changes = getChangedFields(createGroupInput(defaultValues), input);
    return updateGroup({ id: group.id, ...changes }).unwrap();
  };

  return (
    <FormScreen
      title={group ? 'Edit group' : 'New group'}
      successMessage={group ? 'Changes saved' : 'Group added'}
      schema={groupSchema}
      defaultValues={defaultValues}
      errorFields={ERROR_FIELDS}
      errorMessages={ERROR_MESSAGES}
      onSubmit={handleSubmit}
    >
      {({ control }, leaveScreen) => (
        <>
          <ConnectionNotice activity="Saving a group" />
          <TextField
            control={control}
            name="name"
            label="Group name"
            autoCapitalize="words"
            maxLength={MAX_GROUP_NAME_LENGTH}
          />
          <ScheduleFields control={control} />
          <AdminsField control={control} />
          {group && <GroupActionRows group={group} onDeleted={leaveScreen} />}
        </>
      )}
    </FormScreen>
  );
};

export default GroupFormScreen;
