import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MAX_GROUP_ADMIN_COUNT } from '../../data/limits';
import { spacing } from '../../theme/tokens';
import Avatar from '../common/Avatar';
import BottomSheet from '../common/BottomSheet';
import IconButton from '../common/IconButton';
import IconRow from '../common/IconRow';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionLabel from '../common/SectionLabel';
import FieldMessage from '../form/FieldMessage';
import AdminCandidateList from './AdminCandidateList';

const HINT = 'They see this group’s readings. A member you add becomes a group administrator.';
const LIMIT_HINT = `A group can have up to ${MAX_GROUP_ADMIN_COUNT} administrators.`;

/** The `admins` field of the group form: an array of `{ id, name }`. */
const AdminsField = ({ control }) => {
  const { field, fieldState } = useController({ control, name: 'admins' });
  const [isPicking, setIsPicking] = useState(false);
  const admins = field.value;
  const isAtLimit = admins.length >= MAX_GROUP_ADMIN_COUNT;

  const handleSelect = ({ id, name }) => {
    field.onChange([...admins, { id, name }]);
    setIsPicking(false);
  };

  return (
    <View>
      <SectionLabel>Administrators</SectionLabel>
      <RowGroup style={styles.rows}>
        {admins.map(({ id, name }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            action={
              <IconButton
                icon="remove-circle-outline"
                tone="secondary"
                label={`Remove ${name}`}
                onPress={() => field.onChange(admins.filter((admin) => admin.id !== id))}
              />
            }
          />
        ))}
        <IconRow
          icon="add"
          title="Add administrator"
          isDisabled={isAtLimit}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      <FieldMessage error={fieldState.error?.message} hint={isAtLimit ? LIMIT_HINT : HINT} />
      <BottomSheet
        isVisible={isPicking}
        title="Add administrator"
        isScrollable={false}
        onDismiss={() => setIsPicking(false)}
      >
        <AdminCandidateList selectedIds={admins.map(({ id }) => id)} onSelect={handleSelect} />
      </BottomSheet>
    </View>
  );
};

const styles = StyleSheet.create({
  rows: { marginTop: spacing.sm },
});

export default AdminsField;
