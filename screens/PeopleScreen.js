import { useState } from 'react';

import FloatingButton from '../components/common/FloatingButton';
import Screen from '../components/common/Screen';
import SegmentedControl from '../components/common/SegmentedControl';
import TabOrStackHeader from '../components/common/TabOrStackHeader';
import GroupList from '../components/groups/GroupList';
import AddPeopleSheet from '../components/people/AddPeopleSheet';
import PeopleList from '../components/people/PeopleList';
import { useGetGroupsQuery } from '../store/endpoints/groupsApi';
import { useGetPeopleCountsQuery } from '../store/endpoints/peopleApi';
import { getOnlyGroupId } from '../utils/people';
import { formatNumber, joinDetails } from '../utils/text';

const formatSegmentLabel = (label, count) =>
  joinDetails(label, count !== undefined && formatNumber(count));

/** The route params hold the selected segment and filters, so that other screens can set them. */
const PeopleScreen = ({ navigation, route }) => {
  const { tab = 'people', status, group } = route.params ?? {};
  const countsQuery = useGetPeopleCountsQuery();
  const groupsQuery = useGetGroupsQuery();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const isPeopleTab = tab === 'people';

  const header = (
    <>
      <TabOrStackHeader title="People & groups" />
      <SegmentedControl
        label="List"
        options={[
          { value: 'people', label: formatSegmentLabel('People', countsQuery.data?.totalCount) },
          { value: 'groups', label: formatSegmentLabel('Groups', groupsQuery.data?.items.length) },
        ]}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
    </>
  );

  const floatingAction = isPeopleTab ? (
    <FloatingButton icon="person-add" label="Add people" onPress={() => setIsAddSheetOpen(true)} />
  ) : (
    <FloatingButton icon="add" label="Add group" onPress={() => navigation.navigate('GroupForm')} />
  );

  return (
    <Screen isScrollable={false} header={header} floatingAction={floatingAction}>
      {isPeopleTab ? (
        <PeopleList
          status={status}
          group={group}
          counts={countsQuery.data}
          onChangeFilters={navigation.setParams}
          onRefreshCounts={countsQuery.refetch}
        />
      ) : (
        <GroupList query={groupsQuery} />
      )}
      <AddPeopleSheet
        isVisible={isAddSheetOpen}
        groupId={group?.id ?? getOnlyGroupId(groupsQuery.data?.items.map(({ id }) => id))}
        onDismiss={() => setIsAddSheetOpen(false)}
      />
    </Screen>
  );
};

export default PeopleScreen;
