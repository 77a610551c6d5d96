import { useEffect } from 'react';

import { getPersonFormValues } from '../../utils/personForm';
import ConnectionNotice from '../status/ConnectionNotice';
import PersonAccessRows from './PersonAccessRows';
import PersonFields from './PersonFields';
import PersonOverview from './PersonOverview';
import SendInvitationButton from './SendInvitationButton';

const getEmailProps = ({ invitation }) => ({
  label: 'Email',
  hint: invitation
    ? 'Changing it cancels the link; then send a new invitation'
    : 'Needed only for an invitation',
});

const PersonEditor = ({ person, form, onRemoved }) => {
  const { reset } = form;
  const canInvite = !person.hasSignIn && person.status !== 'deactivated';

  // Unedited fields follow a refetch, so that saving never reverts another administrator's change.
  useEffect(() => {
    reset(getPersonFormValues(person), { keepDirtyValues: true, keepDirty: true });
  }, [person, reset]);

  return (
    <>
      <ConnectionNotice activity="Making changes" />
      <PersonOverview person={person} />
      {canInvite && <SendInvitationButton person={person} form={form} />}
      <PersonFields
        form={form}
        groupName={person.groupName}
        emailProps={person.hasSignIn ? undefined : getEmailProps(person)}
      />
      <PersonAccessRows person={person} onRemoved={onRemoved} />
    </>
  );
};

export default PersonEditor;
