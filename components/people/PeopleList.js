import { useCallback, useMemo } from 'react';

import { createOptions } from '../../data/labels';
import { usePagedItems } from '../../hooks/usePagedItems';
import { useRefreshWhileVisible } from '../../hooks/useRefreshWhileVisible';
import { useSearchText } from '../../hooks/useSearchText';
import { useGetPeopleInfiniteQuery } from '../../store/endpoints/peopleApi';
import { createGroupSections, PERSON_STATUS_LABELS } from '../../utils/people';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import EmptyState from '../common/EmptyState';
import QueryList from '../common/QueryList';
import SearchField from '../common/SearchField';
import GroupFilterChip from '../records/GroupFilterChip';
import InviteAllBanner from './InviteAllBanner';
import PersonRow from './PersonRow';

const STATUS_OPTIONS = [{ value: undefined, label: 'All' }, ...createOptions(PERSON_STATUS_LABELS)];

const renderRow = ({ item }) => <PersonRow person={item} />;

const PeopleList = ({ status, group, counts, onChangeFilters, onRefreshCounts }) => {
  const { search, searchFieldProps } = useSearchText();
  const query = useGetPeopleInfiniteQuery({ search, status, groupId: group?.id });
  const people = usePagedItems(query.currentData);
  const sections = useMemo(() => createGroupSections(people), [people]);

  const { refetch } = query;
  const handleRefresh = useCallback(
    () => Promise.all([refetch(), onRefreshCounts()]),
    [refetch, onRefreshCounts],
  );
  useRefreshWhileVisible(handleRefresh);

  // The action covers the whole organisation, so it is not offered above a part of it.
  const canInviteAll =
    counts?.invitableCount > 0 && !search && !group && (!status || status === 'invited');

  const handleClearFilters = () => {
    onChangeFilters({ status: undefined, group: null });
    searchFieldProps.onChangeText('');
  };

  const header = (
    <>
      <SearchField {...searchFieldProps} placeholder="Search by name or email" />
      <ChipRow>
        {group && (
          <GroupFilterChip group={group} onChange={(value) => onChangeFilters({ group: value })} />
        )}
        {STATUS_OPTIONS.map(({ value, label }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={value === status}
            onPress={() => onChangeFilters({ status: value })}
          />
        ))}
      </ChipRow>
      {canInviteAll && <InviteAllBanner invitableCount={counts.invitableCount} />}
    </>
  );

  return (
    <QueryList
      query={query}
      sections={sections}
      renderItem={renderRow}
      header={header}
      onRefresh={handleRefresh}
      hasFloatingButton
      empty={
        <EmptyState
          isCompact
          icon="search-outline"
          title="Nobody matches"
          message="Check the spelling, or try fewer filters."
          actionLabel="Show everyone"
          onAction={handleClearFilters}
        />
      }
    />
  );
};

export default PeopleList;
