import { useWatch } from 'react-hook-form';

import { createOptions, ROLE_LABELS } from '../../data/labels';
import { useGroupOptions } from '../../hooks/useGroupOptions';
import { NO_GROUP_LABEL } from '../../utils/people';
import SelectField from '../form/SelectField';
import TextField from '../form/TextField';

const ROLE_DESCRIPTIONS = {
  member: 'Sees only their own readings',
  groupAdmin: 'Sees and fills in readings for their group',
  chiefAdmin: 'Sees everything, and manages people and reports',
};

const NO_GROUP_HINT = 'Without a group, only chief administrators see their readings';

const ROLE_OPTIONS = createOptions(ROLE_LABELS).map((option) => ({
  ...option,
  description: ROLE_DESCRIPTIONS[option.value],
}));

/**
 * `emailProps` are the label and hint of the email field, which is omitted without them.
 * `groupName` is displayed for the initial group until the groups have loaded.
 */
const PersonFields = ({ form: { control, setFocus }, emailProps, groupName, hasRole = true }) => {
  const groupOptions = useGroupOptions(NO_GROUP_LABEL);
  const [role, groupId] = useWatch({ control, name: ['role', 'groupId'] });

  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        type="name"
        autoComplete="off"
        {...(emailProps && { returnKeyType: 'next', onSubmitEditing: () => setFocus('email') })}
      />
      {emailProps && (
        <TextField control={control} name="email" type="email" autoComplete="off" {...emailProps} />
      )}
      {hasRole && (
        <SelectField
          control={control}
          name="role"
          label="Role"
          options={ROLE_OPTIONS}
          hint={ROLE_DESCRIPTIONS[role]}
        />
      )}
      <SelectField
        {...groupOptions}
        control={control}
        name="groupId"
        label="Group"
        placeholder={groupName ?? undefined}
        hint={role === 'member' && !groupId ? NO_GROUP_HINT : undefined}
      />
      <TextField
        control={control}
        name="referenceNumber"
        label="Reference number (optional)"
        type="code"
        hint="A pupil or staff ID, to tell namesakes apart"
      />
    </>
  );
};

export default PersonFields;
