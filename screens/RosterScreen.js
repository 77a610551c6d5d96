import { useEffect, useMemo } from 'react';
import { useDispatch } from 'react-redux';

import ScreenHeader from '../components/common/ScreenHeader';
import RosterView from '../components/roster/RosterView';
import { addRecentGroup } from '../store/session/sessionSlice';

const RosterScreen = ({ route }) => {
  const { groupId, groupName } = route.params;
  const groups = useMemo(() => [{ id: groupId, name: groupName }], [groupId, groupName]);
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(addRecentGroup(groupId));
  }, [dispatch, groupId]);

  return (
    <RosterView
      groups={groups}
      renderHeader={(searchButton) => <ScreenHeader title={groupName} right={searchButton} />}
    />
  );
};

export default RosterScreen;
