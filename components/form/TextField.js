import { useContext, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import useAppTheme from '../../theme/useAppTheme';
import FieldFocusContext from '../common/FieldFocusContext';
import IconButton from '../common/IconButton';
import CharacterCounter from './CharacterCounter';
import FieldMessage from './FieldMessage';
import FieldOutline from './FieldOutline';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const INPUT_PROPS_BY_TYPE = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'name' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  code: { ...VERBATIM, autoComplete: 'off' },
};

/** `maxLength` shows a counter without truncating; `formatText` rewrites the text as it is typed. */
const TextField = ({
  control,
  name,
  label,
  hint,
  maxLength,
  isMultiline,
  type = 'text',
  formatText,
  style,
  ...inputProps
}) => {
  const { colors } = useAppTheme();
  const {
    field: { ref: inputRef, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const setFocusedField = useContext(FieldFocusContext);
  const containerRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = type === 'password' || type === 'newPassword';
  const text = value ?? '';

  const handleFocus = () => {
    setIsFocused(true);
    setFocusedField(containerRef.current);
  };

  const handleBlur = () => {
    setIsFocused(false);
    setFocusedField(null);
    onBlur();
  };

  return (
    <View ref={containerRef} collapsable={false} style={style}>
      <FieldOutline label={label} hasError={Boolean(error)} isFocused={isFocused}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error?.message ?? hint}
          multiline={isMultiline}
          secureTextEntry={isPassword && !isRevealed}
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          {...INPUT_PROPS_BY_TYPE[type]}
          {...inputProps}
          value={text}
          onChangeText={(nextText) => onChange(formatText ? formatText(nextText) : nextText)}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, isMultiline && styles.multiline, { color: colors.text }]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            size={22}
            tone="secondary"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </FieldOutline>
      <FieldMessage
        error={error?.message}
        hint={hint}
        counter={maxLength && <CharacterCounter text={text} maxLength={maxLength} />}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 56,
    padding: spacing.lg,
    fontSize: typography.body.fontSize,
  },
  multiline: {
    minHeight: 120,
    maxHeight: 240,
    marginVertical: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: 0,
    textAlignVertical: 'top',
  },
  revealButton: { marginLeft: -spacing.md, marginRight: 6 },
});

export default TextField;
