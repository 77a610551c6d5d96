import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { FEVER_ADVICE } from '../../data/guidance';
import { spacing } from '../../theme/tokens';
import { formatTemperature } from '../../utils/temperature';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Icon from '../common/Icon';

const FeverAdviceCard = ({ feverThresholdC }) => {
  const navigation = useNavigation();

  return (
    <Card tone="danger" style={styles.card}>
      <View style={styles.line}>
        <Icon name="medkit" tone="danger" />
        <AppText role="heading" tone="danger" weight="bold" style={styles.text}>
          {`Fever: ${formatTemperature(feverThresholdC)} or above`}
        </AppText>
      </View>
      {FEVER_ADVICE.map(({ icon, text }) => (
        <View key={icon} style={styles.line}>
          <Icon name={icon} tone="danger" />
          <AppText variant="small" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
      <Button
        isSmall
        variant="dangerText"
        label="Read the full guidance"
        onPress={() => navigation.navigate('Guidance')}
        style={styles.link}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  link: { alignSelf: 'flex-start', marginTop: -spacing.sm },
});

export default FeverAdviceCard;
