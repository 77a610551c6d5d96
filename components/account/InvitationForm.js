import { useDispatch } from 'react-redux';

import { ROLE_LABELS } from '../../data/labels';
import { useServerForm } from '../../hooks/useServerForm';
import { signIn } from '../../store/session/sessionThunks';
import { invitationSchema } from '../../utils/accountSchemas';
import DetailRow from '../common/DetailRow';
import RowGroup from '../common/RowGroup';
import TextField from '../form/TextField';
import AuthHeading from './AuthHeading';
import LinkFormScreen from './LinkFormScreen';
import NewPasswordField from './NewPasswordField';
import PrivacyNoticeLink from './PrivacyNoticeLink';

/** `onAccept` receives the name and password, and resolves with a token pair. */
const InvitationForm = ({ invitation, onAccept }) => {
  const dispatch = useDispatch();
  const form = useServerForm({
    schema: invitationSchema,
    defaultValues: { name: invitation.name, password: '' },
    errorMessages: {
      account_exists: `Account already exists for ${invitation.email}. Ask to be invited with another email.`,
    },
    onSubmit: async (values) => dispatch(signIn(await onAccept(values))),
  });

  return (
    <LinkFormScreen form={form} email={invitation.email} submitLabel="Join">
      {(guardedForm) => (
        <>
          <AuthHeading
            icon="people"
            title={`Join ${invitation.orgName}`}
            message="Check your name and choose a password."
          />
          <RowGroup>
            {invitation.groupName !== null && (
              <DetailRow label="Group" value={invitation.groupName} />
            )}
            <DetailRow label="Role" value={ROLE_LABELS[invitation.role]} />
            <DetailRow label="Email" value={invitation.email} />
          </RowGroup>
          <TextField
            control={form.control}
            name="name"
            label="Your name"
            type="name"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <NewPasswordField form={guardedForm} label="Password" />
          <PrivacyNoticeLink />
        </>
      )}
    </LinkFormScreen>
  );
};

export default InvitationForm;
