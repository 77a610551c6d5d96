import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import SignOutDialog from '../components/account/SignOutDialog';
import IconRow from '../components/common/IconRow';
import RowGroup from '../components/common/RowGroup';
import Screen from '../components/common/Screen';
import SectionLabel from '../components/common/SectionLabel';
import ReminderSettings from '../components/reminders/ReminderSettings';
import FeverAlertRow from '../components/settings/FeverAlertRow';
import OrganisationRows from '../components/settings/OrganisationRows';
import ProfileHero from '../components/settings/ProfileHero';
import SettingsHeader from '../components/settings/SettingsHeader';
import { useMe } from '../hooks/useMe';
import { selectUnsentEntries } from '../store/outbox/outboxSlice';
import { signOut } from '../store/session/sessionThunks';
import { formatNumber } from '../utils/text';

const SettingsScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const { person, organisation } = useMe();
  const unsentCount = useSelector((state) => selectUnsentEntries(state).length);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen hasTopInset={false} header={<SettingsHeader />}>
      <ProfileHero />

      <SectionLabel>Account</SectionLabel>
      <RowGroup>
        <IconRow
          icon="person-outline"
          title="Profile"
          onPress={() => navigation.navigate('Profile')}
        />
        <IconRow
          icon="key-outline"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <IconRow
          icon={unsentCount > 0 ? 'cloud-offline-outline' : 'cloud-done-outline'}
          tone={unsentCount > 0 ? 'warning' : 'primary'}
          title="Unsent items"
          trailing={unsentCount > 0 ? formatNumber(unsentCount) : 'None'}
          onPress={() => navigation.navigate('Unsent')}
        />
      </RowGroup>

      <SectionLabel>Notifications</SectionLabel>
      <ReminderSettings />
      {person.role !== 'member' && !organisation.isPersonal && (
        <RowGroup>
          <FeverAlertRow />
        </RowGroup>
      )}

      <OrganisationRows />

      <SectionLabel>More</SectionLabel>
      <RowGroup>
        <IconRow
          icon="information-circle-outline"
          title="About and privacy"
          onPress={() => navigation.navigate('About')}
        />
        <IconRow
          icon="log-out-outline"
          title="Sign out"
          hasChevron={false}
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </RowGroup>
      <RowGroup>
        <IconRow
          icon="trash-outline"
          tone="danger"
          title="Delete my account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>

      <SignOutDialog
        isVisible={isConfirmingSignOut}
        title="Sign out?"
        message="Daily reminders stop on this phone until you sign in again."
        onConfirm={() => dispatch(signOut())}
        onDismiss={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
};

export default SettingsScreen;
