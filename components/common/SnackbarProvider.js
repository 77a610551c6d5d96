import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import ModalHost from './ModalHost';
import Snackbar from './Snackbar';
import SnackbarContext from './SnackbarContext';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

const SnackbarProvider = ({ children }) => {
  const [snackbar, setSnackbar] = useState(null);
  const [bottomOffset, setBottomOffset] = useState(0);

  const contextValue = useMemo(
    () => ({
      showSnackbar: (message, options) => setSnackbar({ message, ...options }),
      setBottomOffset,
    }),
    [],
  );

  useEffect(() => {
    if (!snackbar) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const durationMs = snackbar.actionLabel ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setSnackbar(null), durationMs);
    return () => clearTimeout(timer);
  }, [snackbar]);

  const handleAction = () => {
    setSnackbar(null);
    snackbar.onAction();
  };

  // The modal host gives sheets and dialogs this context and draws them below the snackbar.
  return (
    <SnackbarContext value={contextValue}>
      <ModalHost>{children}</ModalHost>
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
        {snackbar && (
          <Snackbar
            message={snackbar.message}
            actionLabel={snackbar.actionLabel}
            onAction={handleAction}
            style={[
              !snackbar.actionLabel && styles.passive,
              { marginBottom: bottomOffset + spacing.md },
            ]}
          />
        )}
      </KeyboardAvoidingView>
    </SnackbarContext>
  );
};

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
});

export default SnackbarProvider;
