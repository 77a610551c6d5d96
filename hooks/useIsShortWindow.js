import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;

/** Whether screens with a keypad need their compact layout. */
export const useIsShortWindow = () => useWindowDimensions().height < MIN_REGULAR_HEIGHT;
