import { StyleSheet } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { radius, spacing } from '../../theme/tokens';
import Screen from '../common/Screen';
import Keypad from './Keypad';

/** A Screen with the keypad fixed at the bottom, above `actions`. */
const KeypadScreen = ({ onKeyPress, actions, ...screenProps }) => {
  const isShortWindow = useIsShortWindow();

  return (
    <Screen
      contentStyle={isShortWindow ? styles.compactContent : styles.content}
      footerStyle={[styles.footer, isShortWindow && styles.compactFooter]}
      footer={
        <>
          <Keypad onKeyPress={onKeyPress} />
          {actions}
        </>
      }
      {...screenProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  compactContent: { paddingTop: 0, paddingBottom: spacing.xs, gap: spacing.sm },
  footer: {
    gap: spacing.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  compactFooter: { paddingTop: spacing.sm, gap: spacing.sm },
});

export default KeypadScreen;
