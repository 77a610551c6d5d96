import { z } from 'zod';

import { useServerForm } from '../../hooks/useServerForm';
import { timeSchema } from '../../utils/fieldSchemas';
import Button from '../common/Button';
import FormError from '../form/FormError';
import TimeField from '../form/TimeField';

const schema = z.object({ reminderTime: timeSchema });

const ReminderTimeForm = ({ reminderTime, hint, onSubmit }) => {
  const form = useServerForm({ schema, defaultValues: { reminderTime }, onSubmit });

  return (
    <>
      <TimeField
        control={form.control}
        name="reminderTime"
        label="Time"
        hint={hint}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
      <FormError message={form.submitError} />
      <Button label="Save" isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
};

export default ReminderTimeForm;
