import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { describeGroup } from '../../utils/groups';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

const GroupRow = ({ group }) => {
  const navigation = useNavigation();
  const adminNames = group.admins.map(({ name }) => name).join(', ');

  return (
    <ListRow
      leading={<IconTile icon="albums-outline" />}
      title={group.name}
      subtitle={describeGroup(group)}
      hasChevron
      onPress={() => navigation.navigate('GroupForm', { group })}
    >
      <AppText variant="small" tone={adminNames ? 'secondary' : 'warning'} numberOfLines={1}>
        {adminNames || 'No administrator'}
      </AppText>
    </ListRow>
  );
};

export default memo(GroupRow);
