import AppText from './AppText';

/** Renders a string or number as text with `textProps`, and any other node unchanged. */
const TextSlot = ({ children, ...textProps }) => {
  if (children === '') return null;

  return ['string', 'number'].includes(typeof children) ? (
    <AppText {...textProps}>{children}</AppText>
  ) : (
    children
  );
};

export default TextSlot;
