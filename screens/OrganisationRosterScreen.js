import { useCallback, useMemo, useState } from 'react';

import Chip from '../components/common/Chip';
import ChipRow from '../components/common/ChipRow';
import EmptyState from '../components/common/EmptyState';
import QueryList from '../components/common/QueryList';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import SearchField from '../components/common/SearchField';
import NoMatchesState from '../components/people/NoMatchesState';
import TimezoneNote from '../components/readings/TimezoneNote';
import RosterRow from '../components/roster/RosterRow';
import { useLocalWrites } from '../hooks/useLocalWrites';
import { usePagedItems } from '../hooks/usePagedItems';
import { useRefreshWhileVisible } from '../hooks/useRefreshWhileVisible';
import { useSearchText } from '../hooks/useSearchText';
import { useToday } from '../hooks/useToday';
import { useGetOrganisationRosterInfiniteQuery } from '../store/endpoints/recordsApi';
import { formatDayHeading } from '../utils/dateFormat';
import { markNamesakes, overlayPeople } from '../utils/roster';
import { joinDetails } from '../utils/text';

// `params` are both query parameters and the fields of a matching person.
const FILTERS = {
  all: { label: 'All', params: {}, emptyTitle: 'Nobody here' },
  unmeasured: {
    label: 'Not measured',
    params: { measurementStatus: 'unmeasured' },
    emptyTitle: 'Nobody is missing',
  },
  fever: { label: 'Fever', params: { hasFever: true }, emptyTitle: 'No fevers' },
  measured: {
    label: 'Measured',
    params: { measurementStatus: 'measured' },
    emptyTitle: 'Nobody has measured',
  },
  absent: { label: 'Away', params: { measurementStatus: 'absent' }, emptyTitle: 'Nobody is away' },
};

const matchesFields = (person, fields) =>
  Object.entries(fields).every(([name, value]) => person[name] === value);

/** People across the organisation, or in one group, by their status on a day. */
const OrganisationRosterScreen = ({ route }) => {
  const today = useToday();
  const { date = today, groupId, groupName, filter: initialFilterKey = 'all' } = route.params;
  const [filterKey, setFilterKey] = useState(initialFilterKey);
  const { search, searchFieldProps } = useSearchText();
  const { params, emptyTitle } = FILTERS[filterKey];
  const isPastDate = date < today;

  const query = useGetOrganisationRosterInfiniteQuery({ date, groupId, search, ...params });
  useRefreshWhileVisible(query.refetch, { shouldPoll: !isPastDate });
  const storedPeople = usePagedItems(query.currentData);
  const readingWrites = useLocalWrites('reading', query.currentData);
  const people = useMemo(
    () =>
      markNamesakes(overlayPeople(storedPeople, { date, readingWrites })).filter((person) =>
        matchesFields(person, params),
      ),
    [storedPeople, date, readingWrites, params],
  );

  const renderItem = useCallback(
    ({ item }) => <RosterRow person={item} isGroupShown isPastDate={isPastDate} />,
    [isPastDate],
  );

  const header = (
    <>
      <SearchField {...searchFieldProps} placeholder="Search by name or number" />
      <ChipRow role="radiogroup" aria-label="Status">
        {Object.entries(FILTERS).map(([key, { label }]) => (
          <Chip
            key={key}
            role="radio"
            label={label}
            isSelected={key === filterKey}
            onPress={() => setFilterKey(key)}
          />
        ))}
      </ChipRow>
      <TimezoneNote />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={joinDetails(groupName ?? 'Everyone', formatDayHeading(date, today))} />
      }
    >
      <QueryList
        query={query}
        items={people}
        renderItem={renderItem}
        header={header}
        empty={
          search ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon="people-outline"
              title={emptyTitle}
              message="Choose another status to see more people."
            />
          )
        }
      />
    </Screen>
  );
};

export default OrganisationRosterScreen;
