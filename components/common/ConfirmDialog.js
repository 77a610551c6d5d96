import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import AppText from './AppText';
import Button from './Button';
import ButtonRow from './ButtonRow';
import FormScrollView from './FormScrollView';
import ModalLayer from './ModalLayer';
import TextSlot from './TextSlot';
import useScreenReaderMessage from './useScreenReaderMessage';

const ConfirmDialog = ({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  onConfirm,
  onDismiss,
  children,
}) => {
  const { colors } = useAppTheme();
  useScreenReaderMessage(isVisible && title);

  const handleDismiss = () => {
    if (!isBusy) onDismiss();
  };

  return (
    <ModalLayer isVisible={isVisible} onDismiss={handleDismiss} style={styles.layer}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <FormScrollView style={styles.scrollView} contentStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <TextSlot tone="secondary">{message}</TextSlot>
          {children}
        </FormScrollView>
        <ButtonRow style={styles.buttons}>
          <Button variant="tonal" label={cancelLabel} isDisabled={isBusy} onPress={handleDismiss} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </ButtonRow>
      </View>
    </ModalLayer>
  );
};

const styles = StyleSheet.create({
  layer: {
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: 48,
  },
  dialog: { flexShrink: 1, width: '100%', maxWidth: 400, borderRadius: radius.hero },
  scrollView: { flexGrow: 0 },
  content: { padding: spacing.gutter, gap: spacing.sm },
  buttons: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});

export default ConfirmDialog;
