import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ROLE_LABELS } from '../../data/labels';
import { usePagedItems } from '../../hooks/usePagedItems';
import { useSearchText } from '../../hooks/useSearchText';
import { useGetPeopleInfiniteQuery } from '../../store/endpoints/peopleApi';
import { spacing } from '../../theme/tokens';
import { formatReferenceNumber } from '../../utils/rosterText';
import { joinDetails } from '../../utils/text';
import Avatar from '../common/Avatar';
import ListRow from '../common/ListRow';
import QueryList from '../common/QueryList';
import SearchField from '../common/SearchField';
import NoMatchesState from '../people/NoMatchesState';

const getUnavailableReason = (person, selectedIds) => {
  if (selectedIds.includes(person.id)) return 'Already added';
  return person.status === 'deactivated' ? 'Deactivated' : null;
};

/** Everyone in the organisation, searched and paged by the server. */
const AdminCandidateList = ({ selectedIds, onSelect }) => {
  const { height: windowHeight } = useWindowDimensions();
  const { search, searchFieldProps } = useSearchText();
  const query = useGetPeopleInfiniteQuery({ search });
  const people = usePagedItems(query.currentData);

  const renderRow = ({ item: person }) => {
    const unavailableReason = getUnavailableReason(person, selectedIds);
    return (
      <ListRow
        leading={<Avatar name={person.name} />}
        title={person.name}
        subtitle={joinDetails(
          unavailableReason ?? ROLE_LABELS[person.role],
          person.groupName,
          formatReferenceNumber(person),
        )}
        isDisabled={Boolean(unavailableReason)}
        onPress={() => onSelect(person)}
      />
    );
  };

  return (
    <>
      <SearchField {...searchFieldProps} placeholder="Search people" style={styles.search} />
      <View style={[styles.list, { height: windowHeight }]}>
        <QueryList query={query} items={people} renderItem={renderRow} empty={<NoMatchesState />} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
  list: { flexShrink: 1 },
});

export default AdminCandidateList;
