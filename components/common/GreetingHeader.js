import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from './AppText';
import Avatar from './Avatar';
import Tappable from './Tappable';
import TextSlot from './TextSlot';

const GreetingHeader = ({ name, subtitle, onAvatarPress }) => (
  <View style={styles.header}>
    <View style={styles.text}>
      <AppText role="heading" variant="title" numberOfLines={2}>
        {`Hello, ${name}`}
      </AppText>
      <TextSlot variant="small" tone="primary" weight="medium" numberOfLines={2}>
        {subtitle}
      </TextSlot>
    </View>
    <Tappable aria-label="Settings" onPress={onAvatarPress} style={styles.avatarButton}>
      <Avatar name={name} variant="solid" />
    </Tappable>
  </View>
);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 2 },
  text: { flex: 1 },
  avatarButton: { alignItems: 'flex-end', justifyContent: 'center' },
});

export default GreetingHeader;
