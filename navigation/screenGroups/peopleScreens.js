import AddPersonScreen from '../../screens/AddPersonScreen';
import GroupFormScreen from '../../screens/GroupFormScreen';
import ImportPeopleScreen from '../../screens/ImportPeopleScreen';
import InvitePersonScreen from '../../screens/InvitePersonScreen';
import PeopleScreen from '../../screens/PeopleScreen';
import PersonFormScreen from '../../screens/PersonFormScreen';

export const peopleScreens = {
  People: PeopleScreen,
  PersonForm: PersonFormScreen,
  InvitePerson: InvitePersonScreen,
  AddPerson: AddPersonScreen,
  ImportPeople: ImportPeopleScreen,
  GroupForm: GroupFormScreen,
};
