import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectNowMs } from '../../store/deviceSlice';
import { describeSignIn } from '../../utils/people';
import Avatar from '../common/Avatar';
import IconRow from '../common/IconRow';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import PersonStatusPill from './PersonStatusPill';

const PersonOverview = ({ person }) => {
  const navigation = useNavigation();
  const signInText = useSelector((state) => describeSignIn(person, selectNowMs(state)));

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={person.name} variant="solid" />}
        title={person.name}
        subtitle={signInText ?? person.email}
        trailing={<PersonStatusPill status={person.status} />}
      />
      {person.status !== 'invited' && (
        <IconRow
          icon="stats-chart-outline"
          title="Readings and history"
          onPress={() => navigation.navigate('MemberDetail', { person }, { pop: true })}
        />
      )}
    </RowGroup>
  );
};

export default PersonOverview;
