import { useCallback, useMemo, useState } from 'react';

import { createRosterSections, searchPeople } from '../../utils/rosterSections';
import { formatInvitedCount } from '../../utils/rosterText';
import AppText from '../common/AppText';
import QueryList from '../common/QueryList';
import NoMatchesState from '../people/NoMatchesState';
import TimezoneNote from '../readings/TimezoneNote';
import AbsenceSheet from './AbsenceSheet';
import RosterEmptyState from './RosterEmptyState';
import RosterOverview from './RosterOverview';
import RosterRow from './RosterRow';

/** Lists the people of the selected tab or, when `searchText` is a string, all who match it. */
const RosterList = ({ query, roster, searchText, header, onRefresh }) => {
  const [filter, setFilter] = useState('unmeasured');
  const [absentPerson, setAbsentPerson] = useState(null);
  const isSearching = searchText !== null;

  const sections = useMemo(() => {
    const people = roster?.people ?? [];
    return isSearching
      ? [{ key: 'matches', items: searchPeople(people, searchText) }]
      : createRosterSections(people, filter);
  }, [roster, filter, isSearching, searchText]);

  const renderItem = useCallback(
    ({ item }) => <RosterRow person={item} onEditAbsence={setAbsentPerson} />,
    [],
  );

  const tabProps = { roster, filter, onFilterChange: setFilter };
  const hasTabs = Boolean(roster) && !isSearching;
  // The state is part of the header, because absent people may still be listed below it.
  const isTabEmpty = sections.every(({ key, items }) => key === 'absent' || items.length === 0);

  return (
    <>
      <QueryList
        query={query}
        sections={sections}
        renderItem={renderItem}
        onRefresh={onRefresh}
        staleMessage={null}
        header={
          <>
            {header}
            {hasTabs && roster.people.length > 0 && <RosterOverview {...tabProps} />}
            {roster?.people.length > 0 && <TimezoneNote />}
            {hasTabs && isTabEmpty && <RosterEmptyState {...tabProps} />}
          </>
        }
        empty={isSearching ? <NoMatchesState /> : null}
        footer={
          roster?.invitedCount > 0 && (
            <AppText variant="small" tone="secondary" align="center">
              {formatInvitedCount(roster.invitedCount)}
            </AppText>
          )
        }
      />
      <AbsenceSheet
        person={absentPerson}
        absence={absentPerson?.absence}
        isVisible={absentPerson !== null}
        onDismiss={() => setAbsentPerson(null)}
      />
    </>
  );
};

export default RosterList;
