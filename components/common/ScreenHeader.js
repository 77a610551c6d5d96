import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE } from '../../theme/tokens';
import IconButton from './IconButton';
import TextSlot from './TextSlot';

const LEADING_BUTTONS = {
  back: { icon: 'arrow-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

const ScreenHeader = ({ title, leading = 'back', onBack, right, tone }) => {
  const navigation = useContext(NavigationContext);
  const leadingButton = LEADING_BUTTONS[leading];

  return (
    <View style={styles.header}>
      {leadingButton && (
        <IconButton
          {...leadingButton}
          tone={tone}
          onPress={onBack ?? (() => navigation.goBack())}
          style={styles.leading}
        />
      )}
      <View style={styles.title}>
        <TextSlot
          role="heading"
          variant="heading"
          tone={tone}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </TextSlot>
      </View>
      <TextSlot variant="small" tone="secondary" isTabular maxFontSizeMultiplier={1.3}>
        {right}
      </TextSlot>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TARGET_SIZE },
  leading: { marginLeft: -10 },
  title: { flex: 1 },
});

export default ScreenHeader;
