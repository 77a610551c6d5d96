import { useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

/** The scrim behind a sheet or dialog. It closes on Android back and stays above the keyboard. */
const ModalLayer = ({ isVisible, onDismiss, keyboardOffset = 0, style, children }) => {
  // Callers clear their data on dismissal, so the last visible content is kept for the fade-out.
  const [visibleChildren, setVisibleChildren] = useState(null);
  if (isVisible && children !== visibleChildren) setVisibleChildren(children);

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  if (!visibleChildren) return null;

  return (
    <Portal>
      <Modal
        visible={Boolean(isVisible)}
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        style={styles.wrapper}
        contentContainerStyle={styles.container}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={keyboardOffset}
          style={styles.container}
        >
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.content, style]}>{visibleChildren}</View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
};

const styles = StyleSheet.create({
  wrapper: { marginTop: 0, marginBottom: 0 },
  container: { flex: 1, shadowOpacity: 0 },
  content: { flex: 1, pointerEvents: 'box-none' },
});

export default ModalLayer;
