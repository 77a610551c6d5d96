import { useRefreshWhileVisible } from '../../hooks/useRefreshWhileVisible';
import { useSearchText } from '../../hooks/useSearchText';
import EmptyState from '../common/EmptyState';
import QueryList from '../common/QueryList';
import SearchField from '../common/SearchField';
import GroupRow from './GroupRow';

const renderRow = ({ item }) => <GroupRow group={item} />;

const GroupList = ({ query }) => {
  const { search = '', searchFieldProps } = useSearchText();
  useRefreshWhileVisible(query.refetch);

  const groups = query.data?.items ?? [];
  const hasGroups = groups.length > 0;

  const empty = hasGroups ? (
    <EmptyState
      isCompact
      icon="search-outline"
      title="No group matches"
      message="Check the spelling, or try fewer letters."
    />
  ) : (
    <EmptyState
      icon="albums-outline"
      title="No groups yet"
      message="Tap Add group to give a class or team its own roster and deadline."
    />
  );

  return (
    <QueryList
      query={query}
      items={groups.filter(({ name }) => name.toLowerCase().includes(search.toLowerCase()))}
      renderItem={renderRow}
      header={hasGroups && <SearchField {...searchFieldProps} placeholder="Search groups" />}
      empty={empty}
      hasFloatingButton
    />
  );
};

export default GroupList;
