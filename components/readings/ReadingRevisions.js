import { StyleSheet } from 'react-native';

import { useReadingContext } from '../../hooks/useReadingContext';
import { spacing } from '../../theme/tokens';
import { formatInstant } from '../../utils/readingDetails';
import { describeRevisions } from '../../utils/readingRevisions';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';

const ICON_PROPS = {
  edit: { icon: 'create-outline', tone: 'primary' },
  delete: { icon: 'trash-outline', tone: 'danger' },
};

/** The edits and deletion of a stored `reading`, newest first, ending with its first entry. */
const ReadingRevisions = ({ reading }) => {
  const context = useReadingContext();
  const author = reading.enteredById === context.viewerId ? 'you' : reading.enteredByName;

  return (
    <>
      <SectionHeader title="Changes" />
      <RowGroup>
        {describeRevisions(reading, context).map(({ action, title, changedAt, changes }, index) => (
          <ListRow
            key={index}
            title={title}
            subtitle={formatInstant(changedAt, context)}
            leading={<IconTile {...ICON_PROPS[action]} />}
          >
            {changes.map(({ label, before, after }) => (
              <AppText key={label} variant="small" style={styles.change}>
                <AppText tone="secondary">{label}: </AppText>
                {before} → {after}
              </AppText>
            ))}
          </ListRow>
        ))}
        <ListRow
          title={`Entered by ${author}`}
          subtitle={formatInstant(reading.createdAt, context)}
          leading={<IconTile icon="thermometer-outline" tone="neutral" />}
        />
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  change: { marginTop: spacing.xs },
});

export default ReadingRevisions;
