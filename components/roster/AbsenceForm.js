import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { ABSENCE_REASON_LABELS, createOptions } from '../../data/labels';
import { MAX_ABSENCE_DAYS } from '../../data/limits';
import { useToday } from '../../hooks/useToday';
import { enqueueDelete, enqueueSave } from '../../store/outbox/outboxThunks';
import { addDays } from '../../utils/dates';
import { getDateRangeError } from '../../utils/fieldSchemas';
import { setSubmitError } from '../../utils/formErrors';
import { formatAbsenceEnd } from '../../utils/rosterText';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import useSnackbar from '../common/useSnackbar';
import DateField from '../form/DateField';
import FormError from '../form/FormError';
import SegmentedField from '../form/SegmentedField';

const REASON_OPTIONS = createOptions(ABSENCE_REASON_LABELS);

const DURATION_PRESETS = [
  { label: 'Today only', dayCount: 1 },
  { label: '3 days', dayCount: 3 },
  { label: '1 week', dayCount: 7 },
];

const createSchema = (startDate) =>
  z.object({
    reason: z.string(),
    endDate: z.string().superRefine((endDate, context) => {
      const message = getDateRangeError(startDate, endDate, MAX_ABSENCE_DAYS);
      if (message) context.addIssue({ code: 'custom', message });
    }),
  });

const AbsenceForm = ({ person, absence, onDismiss, onSaved }) => {
  const dispatch = useDispatch();
  const today = useToday();
  const { showSnackbar } = useSnackbar();
  // This write replaces an unsent one in the outbox, so it must also cover that one's past days.
  const startDate = absence?.isUnsent ? absence.startDate : today;
  const form = useForm({
    resolver: zodResolver(createSchema(startDate)),
    defaultValues: { reason: absence?.reason ?? 'sick', endDate: absence?.endDate ?? today },
  });
  const { control, formState, handleSubmit, setValue } = form;
  const selectedEndDate = useWatch({ control, name: 'endDate' });
  const identity = { id: person.id, personName: person.name };

  const storeWrite = async (thunk, onStored) => {
    try {
      const record = await dispatch(thunk);
      onDismiss();
      onStored(record);
    } catch (error) {
      setSubmitError(form, error);
    }
  };

  const showConfirmation = (record) =>
    showSnackbar(`${person.name} is away ${formatAbsenceEnd(record, today)}`);

  const handleSave = (values) =>
    storeWrite(
      enqueueSave('absence', { ...identity, startDate, ...values }),
      onSaved ?? showConfirmation,
    );

  const handleEnd = () =>
    storeWrite(enqueueDelete('absence', { ...absence, ...identity }), () =>
      showSnackbar(`${person.name} is no longer away`),
    );

  return (
    <>
      <AppText tone="secondary">
        <AppText tone="default" weight="medium">
          {person.name}
        </AppText>
        {' won’t be overdue or reminded while away.'}
      </AppText>
      <SegmentedField control={control} name="reason" label="Reason" options={REASON_OPTIONS} />
      <DateField
        control={control}
        name="endDate"
        label="Last day away"
        minimum={today}
        maximum={addDays(startDate, MAX_ABSENCE_DAYS - 1)}
      />
      <ChipRow isWrapped>
        {DURATION_PRESETS.map(({ label, dayCount }) => {
          const endDate = addDays(today, dayCount - 1);
          return (
            <Chip
              key={label}
              label={label}
              isSelected={endDate === selectedEndDate}
              onPress={() => setValue('endDate', endDate, { shouldValidate: true })}
            />
          );
        })}
      </ChipRow>
      <FormError message={formState.errors.root?.message} />
      <Button
        label={absence ? 'Save changes' : 'Mark as away'}
        isBusy={formState.isSubmitting}
        onPress={handleSubmit(handleSave)}
      />
      {absence && <Button variant="tonal" label="No longer away" onPress={handleEnd} />}
    </>
  );
};

export default AbsenceForm;
