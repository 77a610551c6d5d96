import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import FormScrollView from './FormScrollView';
import useRefreshControl from './useRefreshControl';
import useSnackbarOffset from './useSnackbarOffset';

const FLOATING_ACTION_CLEARANCE = 68;

/** The frame of every screen: safe areas, a fixed header, the body, and a footer above the keyboard. */
const Screen = ({
  header,
  footer,
  floatingAction,
  backdrop,
  onRefresh,
  isScrollable = true,
  hasTopInset = true,
  contentStyle,
  footerStyle,
  children,
}) => {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  // A tab bar already covers the bottom inset.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const floatingClearance = floatingAction ? FLOATING_ACTION_CLEARANCE : 0;
  useSnackbarOffset(
    (tabBarHeight ?? 0) + (footer ? footerHeight : bottomInset) + floatingClearance,
  );

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {backdrop}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={[styles.flexible, { marginLeft: insets.left, marginRight: insets.right }]}
      >
        {hasTopInset && <View style={{ height: Math.max(insets.top, spacing.sm) }} />}
        {header && <View style={styles.header}>{header}</View>}
        <View style={[styles.flexible, !footer && { marginBottom: bottomInset }]}>
          {isScrollable ? (
            <FormScrollView
              refreshControl={refreshControl}
              contentStyle={[
                styles.content,
                { paddingBottom: spacing.xl + floatingClearance },
                contentStyle,
              ]}
            >
              {children}
            </FormScrollView>
          ) : (
            <View style={[styles.flexible, contentStyle]}>{children}</View>
          )}
          {floatingAction && <View style={styles.floatingAction}>{floatingAction}</View>}
        </View>
        {footer && (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              {
                backgroundColor: colors.surface,
                borderColor: colors.border,
                paddingBottom: bottomInset + spacing.md,
              },
              footerStyle,
            ]}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  flexible: { flex: 1 },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs, gap: spacing.sm },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, gap: spacing.md },
  floatingAction: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.lg,
    maxWidth: '85%',
  },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
  },
});

export default Screen;
