import PeopleScreen from '../../screens/PeopleScreen';

export const peopleScreens = { People: PeopleScreen };
