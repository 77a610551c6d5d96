import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { formatDistinctName, formatReferenceNumber } from '../../utils/rosterText';
import { formatDegrees } from '../../utils/temperature';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';

/** Names the person whom the keypad belongs to. `latestReading` is one they already have today. */
const PersonHeading = ({ person, nextPerson, latestReading, isCompact }) => {
  const subtitle = joinDetails(
    formatReferenceNumber(person),
    latestReading && `has ${formatDegrees(latestReading.valueC)} today`,
    nextPerson && `next: ${formatDistinctName(nextPerson)}`,
  );

  return (
    <View style={!isCompact && styles.regular}>
      <AppText
        role="heading"
        variant={isCompact ? 'heading' : 'largeTitle'}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
      >
        {person.name}
      </AppText>
      {/* The space keeps the line's height, so that the value stays put from person to person. */}
      <AppText
        variant="small"
        tone="secondary"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {subtitle || ' '}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  regular: { paddingTop: spacing.sm },
});

export default PersonHeading;
