import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';
import FieldMessage from './FieldMessage';
import FieldOutline from './FieldOutline';

/** A field that displays `text` and opens a picker when pressed. */
const PickerField = ({
  label,
  text,
  placeholder,
  icon,
  error,
  hint,
  isOpen,
  isDisabled,
  onPress,
  style,
}) => (
  <View style={style}>
    <Tappable
      aria-label={`${label}: ${text || placeholder}`}
      accessibilityHint={error ?? hint}
      isDisabled={isDisabled}
      onPress={onPress}
    >
      <FieldOutline label={label} hasError={Boolean(error)} isFocused={isOpen}>
        <AppText tone={text ? 'default' : 'secondary'} numberOfLines={2} style={styles.text}>
          {text || placeholder}
        </AppText>
        <Icon name={icon} tone="secondary" style={styles.icon} />
      </FieldOutline>
    </Tappable>
    <FieldMessage error={error} hint={hint} />
  </View>
);

const styles = StyleSheet.create({
  text: { flex: 1, padding: spacing.lg, paddingRight: spacing.sm },
  icon: { marginRight: spacing.lg },
});

export default PickerField;
