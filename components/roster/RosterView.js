import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useRefreshWhileVisible } from '../../hooks/useRefreshWhileVisible';
import { useRoster } from '../../hooks/useRoster';
import { useValueWhileFocused } from '../../hooks/useValueWhileFocused';
import { rosterApi } from '../../store/endpoints/rosterApi';
import IconButton from '../common/IconButton';
import Screen from '../common/Screen';
import SyncBanner from '../outbox/SyncBanner';
import GroupSwitcher from './GroupSwitcher';
import RosterList from './RosterList';
import RosterSearchBar from './RosterSearchBar';

const REFETCH_OPTIONS = { subscribe: false, forceRefetch: true };

/**
 * The screen of today's roster for one of `groups`, an array with a stable identity. `intro` scrolls
 * above a group switcher. `renderHeader(searchButton)` replaces both with a fixed header.
 */
const RosterView = ({ groups, intro, renderHeader }) => {
  const dispatch = useDispatch();
  const [selectedGroupId, setSelectedGroupId] = useState(null);
  const [searchText, setSearchText] = useState(null);
  const group = groups.find(({ id }) => id === selectedGroupId) ?? groups[0];
  const { query, roster: liveRoster } = useRoster(group.id);
  // A batch entry covers this screen, and its key presses must not wait for these rows to render.
  const roster = useValueWhileFocused(liveRoster);

  const refetchRosters = useCallback(
    () =>
      Promise.all(
        groups.map(({ id }) =>
          dispatch(rosterApi.endpoints.getRoster.initiate(id, REFETCH_OPTIONS)),
        ),
      ),
    [dispatch, groups],
  );
  useRefreshWhileVisible(refetchRosters, { shouldPoll: true });

  const isSearching = searchText !== null;
  const searchButton = roster?.people.length > 0 && (
    <IconButton icon="search" label="Search" tone="secondary" onPress={() => setSearchText('')} />
  );
  const searchBar = (
    <RosterSearchBar
      groupName={group.name}
      value={searchText}
      onChangeText={setSearchText}
      onCancel={() => setSearchText(null)}
    />
  );
  const listHeader = (
    <>
      {intro}
      <SyncBanner updatedAtMs={query.fulfilledTimeStamp} />
      {!renderHeader && (
        <GroupSwitcher
          groups={groups}
          selectedGroupId={group.id}
          onSelect={setSelectedGroupId}
          action={searchButton}
        />
      )}
    </>
  );

  return (
    <Screen isScrollable={false} header={isSearching ? searchBar : renderHeader?.(searchButton)}>
      <RosterList
        query={query}
        roster={roster}
        searchText={searchText}
        header={!isSearching && listHeader}
        onRefresh={refetchRosters}
      />
    </Screen>
  );
};

export default RosterView;
