import { useWindowDimensions } from 'react-native';

/** Returns the window width divided by the system text scale: the width available to text. */
const useScaledWindowWidth = () => {
  const { width, fontScale } = useWindowDimensions();

  return width / fontScale;
};

export default useScaledWindowWidth;
