import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { toggleWeekday, WEEKDAYS } from '../../utils/groups';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import SectionLabel from '../common/SectionLabel';
import FieldMessage from '../form/FieldMessage';
import TimeField from '../form/TimeField';

/** The `dailyDeadline` and `measurementWeekdays` fields of a form. */
const ScheduleFields = ({ control }) => {
  const { field, fieldState } = useController({ control, name: 'measurementWeekdays' });

  return (
    <>
      <TimeField
        control={control}
        name="dailyDeadline"
        label="Daily deadline"
        hint="Anyone not measured by then is overdue"
      />
      <View>
        <SectionLabel>Check days</SectionLabel>
        <ChipRow isWrapped role="group" aria-label="Check days" style={styles.weekdays}>
          {WEEKDAYS.map(({ value, label, shortLabel }) => {
            const isSelected = field.value.includes(value);
            return (
              <Chip
                key={value}
                role="checkbox"
                label={shortLabel}
                aria-label={label}
                icon={isSelected ? 'checkmark' : 'add'}
                isSelected={isSelected}
                onPress={() => field.onChange(toggleWeekday(field.value, value))}
              />
            );
          })}
        </ChipRow>
        <FieldMessage
          error={fieldState.error?.message}
          hint="On other days nobody is overdue or reminded"
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  weekdays: { marginTop: spacing.sm },
});

export default ScheduleFields;
