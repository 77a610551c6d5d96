import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../theme/tokens';
import EmptyState from './EmptyState';
import OptionRow from './OptionRow';
import SearchField from './SearchField';

const OptionList = ({ options, role, selectedValue, onSelect, searchPlaceholder }) => {
  const { height: windowHeight } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');

  const searchTerm = searchText.trim().toLowerCase();
  const matchingOptions = options.filter(({ label, description }) =>
    `${label} ${description ?? ''}`.toLowerCase().includes(searchTerm),
  );

  return (
    <>
      {Boolean(searchPlaceholder) && (
        <SearchField
          placeholder={searchPlaceholder}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      )}
      <FlatList
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        // A searchable list has a fixed height so that the sheet does not resize while filtering.
        style={[styles.list, Boolean(searchPlaceholder) && { height: windowHeight }]}
        renderItem={({ item: option }) => (
          <OptionRow
            option={option}
            role={role}
            isSelected={option.value === selectedValue}
            onPress={() => onSelect(option.value)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="search-outline"
            title={searchTerm ? 'No matches' : 'Nothing to choose yet'}
            message={searchTerm && 'Check the spelling, or try fewer letters.'}
          />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
  list: { flexGrow: 0, flexShrink: 1 },
});

export default OptionList;
