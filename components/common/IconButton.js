import { StyleSheet } from 'react-native';

import { radius } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import Icon from './Icon';
import Tappable from './Tappable';

const IconButton = ({ icon, label, tone, isTonal, size = 24, style, ...tappableProps }) => {
  const { colors } = useAppTheme();

  return (
    <Tappable
      aria-label={label}
      {...tappableProps}
      style={[
        styles.button,
        isTonal && [styles.tonal, { backgroundColor: colors.primaryTint }],
        style,
      ]}
    >
      <Icon name={icon} size={size} tone={tone ?? (isTonal ? 'primary' : 'default')} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  tonal: { width: 48, height: 48 },
});

export default IconButton;
