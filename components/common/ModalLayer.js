import { useContext, useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import ModalCountContext from './ModalCountContext';

/** The scrim behind a sheet or dialog. It closes on Android back and stays above the keyboard. */
const ModalLayer = ({ isVisible, onDismiss, keyboardOffset = 0, style, children }) => {
  const setModalCount = useContext(ModalCountContext);

  // Callers clear their data on dismissal, so the last visible content is kept for the fade-out.
  const [visibleChildren, setVisibleChildren] = useState(null);
  if (isVisible && children !== visibleChildren) setVisibleChildren(children);

  useEffect(() => {
    if (!isVisible) return undefined;
    Keyboard.dismiss();
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [isVisible, setModalCount]);

  return (
    <Portal>
      <Modal
        visible={Boolean(isVisible)}
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        style={styles.wrapper}
        contentContainerStyle={styles.surface}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={keyboardOffset}
          style={styles.keyboardView}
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
  // On iOS, Paper stretches the inner layer of a modal's surface for `height` but not for `flex`.
  surface: { height: '100%' },
  keyboardView: { flex: 1 },
  content: { flex: 1, pointerEvents: 'box-none' },
});

export default ModalLayer;
