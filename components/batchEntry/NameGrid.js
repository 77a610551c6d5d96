import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { searchPeople } from '../../utils/rosterSections';
import { getDisplayedReading } from '../../utils/rosterText';
import Button from '../common/Button';
import Screen from '../common/Screen';
import SearchField from '../common/SearchField';
import SegmentedControl from '../common/SegmentedControl';
import useScaledWindowWidth from '../common/useScaledWindowWidth';
import NoMatchesState from '../people/NoMatchesState';
import BatchEntryHeader from './BatchEntryHeader';
import LastStepBanner from './LastStepBanner';
import NameTile from './NameTile';

const MODE_OPTIONS = [
  { value: 'sequential', label: 'In order' },
  { value: 'grid', label: 'Pick a name' },
];
const MIN_COLUMN_WIDTH = 150;
const CONTENT_POSITION = { disabled: true };

const getPersonId = (person) => person.id;

/** Everyone on the roster in fixed positions, each with their live status. */
const NameGrid = ({ state, roster, dispatch, onStartMode }) => {
  const [searchText, setSearchText] = useState('');
  const columnCount = Math.max(Math.floor(useScaledWindowWidth() / MIN_COLUMN_WIDTH), 1);
  const people = useMemo(() => searchPeople(state.people, searchText), [state.people, searchText]);
  const statusesById = useMemo(
    () => new Map(roster.people.map((person) => [person.id, person])),
    [roster.people],
  );

  const handleSelect = useCallback(
    (personId) => {
      Keyboard.dismiss();
      setSearchText('');
      dispatch('selectPerson', { personId });
    },
    [dispatch],
  );

  const renderItem = useCallback(
    ({ item }) => {
      const status = statusesById.get(item.id);
      return (
        <NameTile
          person={item}
          valueC={status && getDisplayedReading(status)?.valueC}
          hasFever={status?.hasFever}
          isAbsent={status?.measurementStatus === 'absent'}
          onSelect={handleSelect}
        />
      );
    },
    [statusesById, handleSelect],
  );

  const header = (
    <BatchEntryHeader
      groupName={roster.groupName}
      right={`${roster.counts.measuredCount} of ${roster.people.length}`}
    />
  );
  const controls = (
    <View style={styles.controls}>
      <SegmentedControl label="Order" options={MODE_OPTIONS} value="grid" onChange={onStartMode} />
      <SearchField placeholder="Search by name" value={searchText} onChangeText={setSearchText} />
    </View>
  );
  const footer = (
    <>
      <LastStepBanner
        state={state}
        onUndo={() => dispatch('undoStep')}
        onRetry={() => dispatch('retryWrites')}
      />
      <Button isSmall variant="tonal" label="Finish" onPress={() => dispatch('showSummary')} />
    </>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <FlashList
        data={people}
        numColumns={columnCount}
        renderItem={renderItem}
        keyExtractor={getPersonId}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={controls}
        ListEmptyComponent={NoMatchesState}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  content: { paddingHorizontal: spacing.gutter - spacing.xs, paddingVertical: spacing.xs },
});

export default NameGrid;
