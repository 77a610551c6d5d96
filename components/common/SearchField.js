import { StyleSheet, TextInput, View } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import useAppTheme from '../../theme/useAppTheme';
import Icon from './Icon';
import IconButton from './IconButton';

const SearchField = ({ value, onChangeText, placeholder, style, ...inputProps }) => {
  const { colors } = useAppTheme();

  return (
    <View style={[styles.field, { backgroundColor: colors.fill }, style]}>
      <Icon name="search" tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textOnFill}
        selectionColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        {...inputProps}
        style={[styles.input, { color: colors.text }]}
      />
      {Boolean(value) && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          tone="secondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, borderRadius: radius.card },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: spacing.md,
    fontSize: typography.body.fontSize,
  },
});

export default SearchField;
