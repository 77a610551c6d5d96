import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing } from '../../theme/tokens';
import { getRangeMessage, isInputComplete, parseInput } from '../../utils/temperatureInput';
import AppText from '../common/AppText';
import useScreenReaderMessage from '../common/useScreenReaderMessage';
import Banner from '../status/Banner';
import Pill from '../status/Pill';
import TemperatureScale from './TemperatureScale';

const PILLS = {
  low: { label: 'Unusually low. Try measuring again.', tone: 'warning', icon: 'warning' },
  normal: { label: 'No fever', tone: 'success', icon: 'checkmark-circle' },
  fever: { label: 'Fever', icon: 'flame', isSolid: true },
};

/** What the typed value means, or why it was not saved. Its height does not change while typing. */
const TemperatureFeedback = ({ input, classification, feverThresholdC, error }) => {
  const isShortWindow = useIsShortWindow();
  const pill = PILLS[classification];
  const message = error ?? (classification === 'outOfRange' ? getRangeMessage(input) : null);
  useScreenReaderMessage(pill && isInputComplete(input) && `${input} degrees. ${pill.label}`);

  return (
    <View style={[styles.feedback, !isShortWindow && styles.regularFeedback]}>
      {message ? (
        <Banner isAnnounced tone="danger" message={message} />
      ) : (
        <>
          <View style={styles.status}>
            {pill ? (
              <Pill {...pill} />
            ) : (
              <AppText variant="small" tone="secondary" align="center">
                Type the digits, such as 3&nbsp;6&nbsp;5
              </AppText>
            )}
          </View>
          {!isShortWindow && (
            <TemperatureScale valueC={parseInput(input)} feverThresholdC={feverThresholdC} />
          )}
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  feedback: { justifyContent: 'center', gap: spacing.sm },
  regularFeedback: { minHeight: 84 },
  status: { minHeight: 24, alignItems: 'center', justifyContent: 'center' },
});

export default TemperatureFeedback;
