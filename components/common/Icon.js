import Ionicons from '@expo/vector-icons/Ionicons';

import useAppTheme from '../../theme/useAppTheme';

/** A decorative icon, hidden from screen readers. */
const Icon = ({ name, size = 20, tone = 'default', color, style }) => {
  const { textColors } = useAppTheme();

  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? textColors[tone]} style={style} />
  );
};

export default Icon;
