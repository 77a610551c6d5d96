import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMe } from '../../hooks/useMe';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/tokens';
import { describeEntry, getRejectionReason, isEntryEditable } from '../../utils/outboxEntries';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import IconButton from '../common/IconButton';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import FeverPill from '../status/FeverPill';
import SyncPill from '../status/SyncPill';

const UnsentEntryRow = ({ entry, onEdit, onDiscard }) => {
  const { person, organisation } = useMe();
  const today = useToday();
  const { icon, title, details } = describeEntry(entry, { today, timezone: organisation.timezone });
  const isRejected = entry.status === 'rejected';
  const discardLabel = `Discard ${title}`;
  const handleDiscard = () => onDiscard({ key: entry.key, title });

  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} tone={isRejected ? 'danger' : 'warning'} />}
        title={title}
        titleAccessory={
          <>
            {entry.record.isFever && <FeverPill />}
            {isRejected && <SyncPill status="rejected" />}
          </>
        }
        subtitle={details}
        action={
          !isRejected && (
            <IconButton
              icon="trash-outline"
              label={discardLabel}
              size={20}
              tone="secondary"
              onPress={handleDiscard}
            />
          )
        }
      />
      {isRejected && (
        <View style={styles.rejection}>
          <AppText variant="small" tone="danger">
            {getRejectionReason(entry)}
          </AppText>
          <ButtonRow>
            {isEntryEditable(entry, person.role) && (
              <Button
                isSmall
                variant="tonal"
                label="Edit"
                aria-label={`Edit ${title}`}
                onPress={() => onEdit(entry)}
              />
            )}
            <Button
              isSmall
              variant="dangerTonal"
              label="Discard"
              aria-label={discardLabel}
              onPress={handleDiscard}
            />
          </ButtonRow>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  rejection: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

export default memo(UnsentEntryRow);
