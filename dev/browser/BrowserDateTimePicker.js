import { useState } from 'react';

import PickerSheet from '../../services/device/PickerSheet';
import { clampPickerValue, getInitialPickerValue } from '../../services/device/pickerValues';
import { radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';

const BrowserDateTimePicker = ({ mode, title, value, minimum, maximum, onConfirm, onDismiss }) => {
  const { colors, isDark } = useAppTheme();
  const [selection, setSelection] = useState(() =>
    getInitialPickerValue({ mode, value, minimum, maximum }),
  );

  const handleDone = () =>
    selection ? onConfirm(clampPickerValue(selection, { minimum, maximum })) : onDismiss();

  return (
    <PickerSheet title={title} onDone={handleDone} onDismiss={onDismiss}>
      <input
        data-testid="date-time-picker"
        aria-label={title}
        type={mode}
        value={selection}
        min={minimum}
        max={maximum}
        onChange={(event) => setSelection(event.target.value)}
        style={{
          margin: `${spacing.sm}px ${spacing.gutter}px`,
          padding: spacing.lg,
          border: `1px solid ${colors.fieldBorder}`,
          borderRadius: radius.field,
          background: colors.surface,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: '18px Roboto, system-ui, sans-serif',
        }}
      />
    </PickerSheet>
  );
};

export default BrowserDateTimePicker;
