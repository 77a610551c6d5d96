import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconTile from '../common/IconTile';

const GuidanceSection = ({ section }) => {
  const { title, icon, tone, introduction, points = [], conclusion } = section;

  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
      </View>
      <AppText>{introduction}</AppText>
      {points.map((point) => (
        <View key={point} style={styles.point}>
          <AppText aria-hidden tone={tone} weight="bold">
            •
          </AppText>
          <AppText style={styles.text}>{point}</AppText>
        </View>
      ))}
      {conclusion && <AppText>{conclusion}</AppText>}
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  point: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.xs },
  text: { flex: 1 },
});

export default GuidanceSection;
