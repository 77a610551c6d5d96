import { useMe } from '../../hooks/useMe';
import {
  useRevokeInvitationMutation,
  useUpdatePersonMutation,
} from '../../store/endpoints/peopleApi';
import ConfirmedActionRow from '../common/ConfirmedActionRow';
import RowGroup from '../common/RowGroup';
import useSnackbar from '../common/useSnackbar';

/** Revokes an invitation, deactivates or reactivates. Revoking removes a person who never joined. */
const PersonAccessRows = ({ person, onRemoved }) => {
  const { showSnackbar } = useSnackbar();
  const [updatePerson] = useUpdatePersonMutation();
  const [revokeInvitation] = useRevokeInvitationMutation();
  const { id, name, status, invitation } = person;
  const isCurrentUser = useMe().person.id === id;
  const isInvited = status === 'invited';

  const setStatus = async (nextStatus, successMessage) => {
    await updatePerson({ id, status: nextStatus }).unwrap();
    showSnackbar(successMessage);
  };

  const handleRevoke = async () => {
    await revokeInvitation(invitation.id).unwrap();
    showSnackbar('Invitation revoked');
    if (isInvited) onRemoved();
  };

  return (
    <RowGroup>
      {invitation && (
        <ConfirmedActionRow
          isDestructive
          icon="close-circle-outline"
          title="Revoke invitation"
          dialog={{
            title: `Revoke the invitation for ${name}?`,
            message: isInvited
              ? 'The link stops working and they are removed from your people.'
              : 'The link stops working. They stay active, without a sign-in.',
            confirmLabel: 'Revoke',
          }}
          onConfirm={handleRevoke}
        />
      )}
      {status !== 'deactivated' && !(isInvited && invitation) && (
        <ConfirmedActionRow
          isDestructive
          icon="person-remove-outline"
          title="Deactivate"
          subtitle="Their records stay in reports"
          dialog={{
            title: `Deactivate ${name}?`,
            message: isCurrentUser
              ? 'You will be signed out, and only another chief administrator can reactivate you.'
              : 'They leave the roster and can no longer sign in. You can reactivate them later.',
            confirmLabel: 'Deactivate',
          }}
          onConfirm={() => setStatus('deactivated', `${name} deactivated`)}
        />
      )}
      {status === 'deactivated' && (
        <ConfirmedActionRow
          icon="refresh-outline"
          title="Reactivate"
          dialog={{
            title: `Reactivate ${name}?`,
            message: 'They are counted again from now, with the role and group they had.',
            confirmLabel: 'Reactivate',
          }}
          onConfirm={() => setStatus('active', `${name} reactivated`)}
        />
      )}
    </RowGroup>
  );
};

export default PersonAccessRows;
