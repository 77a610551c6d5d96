import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import FormScrollView from './FormScrollView';
import IconButton from './IconButton';
import ModalLayer from './ModalLayer';
import ScreenHeader from './ScreenHeader';
import useIsScreenCovered from './useIsScreenCovered';

const BottomSheet = ({ isVisible, title, onDismiss, footer, isScrollable = true, children }) => {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  // A reminder or a link can open another screen, above which the portal would keep this sheet.
  const isScreenCovered = useIsScreenCovered();

  return (
    <ModalLayer
      isVisible={isVisible && !isScreenCovered}
      onDismiss={onDismiss}
      keyboardOffset={-insets.bottom}
      style={[styles.layer, { paddingTop: insets.top + spacing.xl }]}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <View style={styles.header}>
          <ScreenHeader
            leading="none"
            title={title}
            right={<IconButton icon="close" label="Close" tone="secondary" onPress={onDismiss} />}
          />
        </View>
        {isScrollable ? (
          <FormScrollView style={styles.scrollView} contentStyle={styles.content}>
            {children}
          </FormScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.content}>{footer}</View>}
      </View>
    </ModalLayer>
  );
};

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  header: { paddingTop: spacing.md, paddingLeft: spacing.gutter, paddingRight: 10 },
  scrollView: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm, gap: spacing.md },
});

export default BottomSheet;
