import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';

import { selectNowMs } from '../../store/deviceSlice';
import { describePerson } from '../../utils/people';
import Avatar from '../common/Avatar';
import ListRow from '../common/ListRow';
import PersonStatusPill from './PersonStatusPill';

const PersonRow = ({ person }) => {
  const navigation = useNavigation();
  const subtitle = useSelector((state) => describePerson(person, selectNowMs(state)));

  return (
    <ListRow
      leading={<Avatar name={person.name} />}
      title={person.name}
      subtitle={subtitle}
      trailing={<PersonStatusPill status={person.status} />}
      onPress={() => navigation.navigate('PersonForm', { personId: person.id })}
    />
  );
};

export default memo(PersonRow);
