import useScaledWindowWidth from './useScaledWindowWidth';

// No phone is this narrow at the default text size.
const MIN_REGULAR_WIDTH = 260;

/** True when text is so large that decorative icons are omitted and rows are stacked. */
const useIsTextEnlarged = () => useScaledWindowWidth() < MIN_REGULAR_WIDTH;

export default useIsTextEnlarged;
