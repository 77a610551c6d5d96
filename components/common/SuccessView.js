import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from './AppText';
import IconDisc from './IconDisc';
import TextSlot from './TextSlot';
import useScreenReaderMessage from './useScreenReaderMessage';

const SuccessView = ({ icon = 'checkmark', tone = 'success', title, message, children }) => {
  useScreenReaderMessage(title);

  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <IconDisc icon={icon} tone={tone} style={styles.disc} />
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <TextSlot tone="secondary" align="center" style={styles.message}>
          {message}
        </TextSlot>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  summary: { alignItems: 'center', gap: 6, paddingTop: spacing.xl, paddingBottom: spacing.md },
  disc: { marginBottom: spacing.sm },
  message: { maxWidth: '100%' },
});

export default SuccessView;
