import { useNavigation } from '@react-navigation/native';

import OptionSheet from '../common/OptionSheet';

const ROUTE_OPTIONS = [
  {
    value: 'InvitePerson',
    icon: 'mail-outline',
    label: 'Invite by email',
    description: 'They sign in and record their own readings',
  },
  {
    value: 'AddPerson',
    icon: 'person-add-outline',
    label: 'Add without a sign-in',
    description: 'For a young pupil or someone without a phone',
  },
  {
    value: 'ImportPeople',
    icon: 'document-text-outline',
    label: 'Import a list',
    description: 'From a spreadsheet file or pasted rows',
  },
];

/** `groupId` preselects the group of a new person. */
const AddPeopleSheet = ({ isVisible, groupId, onDismiss }) => {
  const navigation = useNavigation();

  return (
    <OptionSheet
      isVisible={isVisible}
      title="Add people"
      options={ROUTE_OPTIONS}
      onChange={(routeName) => navigation.navigate(routeName, { groupId })}
      onDismiss={onDismiss}
    />
  );
};

export default AddPeopleSheet;
