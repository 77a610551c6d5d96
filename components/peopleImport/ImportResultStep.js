import { useNavigation } from '@react-navigation/native';

import { groupRowsByAction } from '../../utils/peopleImport';
import { formatNumber, formatPeopleCount } from '../../utils/text';
import Button from '../common/Button';
import DetailRow from '../common/DetailRow';
import RowGroup from '../common/RowGroup';
import Screen from '../common/Screen';
import SuccessView from '../common/SuccessView';

const ImportResultStep = ({ result }) => {
  const navigation = useNavigation();
  const { invite, create, skip, error } = groupRowsByAction(result.rows);

  const counts = [
    ['Invited by email', invite.length],
    ['Added without a sign-in', create.length],
    ['New groups', result.newGroupNames.length],
    ['Already here', skip.length],
    ['Left out', error.length],
  ].filter(([, count]) => count > 0);

  return (
    <Screen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <SuccessView
        title={`${formatPeopleCount(invite.length + create.length)} imported`}
        message="When your list changes, import it again: nobody is added twice."
      >
        <RowGroup>
          {counts.map(([label, count]) => (
            <DetailRow key={label} label={label} value={formatNumber(count)} />
          ))}
        </RowGroup>
      </SuccessView>
    </Screen>
  );
};

export default ImportResultStep;
