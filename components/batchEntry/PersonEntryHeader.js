import { StyleSheet, View } from 'react-native';

import { listRemainingIds } from '../../utils/batchEntry/batchEntrySelectors';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import ProgressBar from '../status/ProgressBar';
import BatchEntryHeader from './BatchEntryHeader';

const PersonEntryHeader = ({ state, roster, onStartMode }) => {
  if (state.mode === 'grid')
    return <BatchEntryHeader leading="back" groupName={roster.groupName} />;

  const total = state.queuedIds.length;
  const position = Math.min(total - listRemainingIds(state).length + 1, total);
  const right = (
    <View style={styles.right}>
      <AppText variant="small" tone="secondary" isTabular maxFontSizeMultiplier={1.3}>
        {`${position} of ${total}`}
      </AppText>
      <IconButton
        icon="grid-outline"
        label="Pick a name"
        tone="primary"
        size={22}
        onPress={() => onStartMode('grid')}
      />
    </View>
  );

  return (
    <>
      <BatchEntryHeader groupName={roster.groupName} right={right} />
      <ProgressBar tone="primary" height={4} value={position} total={total} />
    </>
  );
};

const styles = StyleSheet.create({
  right: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
});

export default PersonEntryHeader;
