import { useNavigation } from '@react-navigation/native';

import { useMe } from '../../hooks/useMe';
import IconRow from '../common/IconRow';
import RowGroup from '../common/RowGroup';
import SuccessView from '../common/SuccessView';

/** The choices of a last chief administrator whose account deletion was refused. */
const LastChiefAdminView = () => {
  const navigation = useNavigation();
  const { organisation } = useMe();

  return (
    <SuccessView
      icon="shield-outline"
      tone="warning"
      title="You’re the last chief administrator"
      message={`${organisation.name} needs one, so your account has not been deleted. Choose what happens first.`}
    >
      <RowGroup>
        <IconRow
          icon="people-outline"
          title="Appoint another"
          subtitle="Make someone chief administrator, then come back"
          onPress={() => navigation.popTo('Tabs', { screen: 'People' })}
        />
        <IconRow
          icon="trash-outline"
          tone="danger"
          title="Delete organisation"
          subtitle="Erases every account and record"
          onPress={() => navigation.navigate('DeleteOrganisation')}
        />
      </RowGroup>
    </SuccessView>
  );
};

export default LastChiefAdminView;
