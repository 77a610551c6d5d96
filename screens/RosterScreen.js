import { useMemo } from 'react';

import ScreenHeader from '../components/common/ScreenHeader';
import RosterView from '../components/roster/RosterView';

const RosterScreen = ({ route }) => {
  const { groupId, groupName } = route.params;
  const groups = useMemo(() => [{ id: groupId, name: groupName }], [groupId, groupName]);

  return (
    <RosterView
      groups={groups}
      renderHeader={(searchButton) => <ScreenHeader title={groupName} right={searchButton} />}
    />
  );
};

export default RosterScreen;
