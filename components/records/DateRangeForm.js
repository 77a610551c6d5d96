import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { refineDateRange } from '../../utils/fieldSchemas';
import Button from '../common/Button';
import DateRangeFields from '../form/DateRangeFields';

const rangeSchema = refineDateRange(z.object({ from: z.string(), to: z.string() }), {
  startField: 'from',
  endField: 'to',
});

const DateRangeForm = ({ initialRange, onSubmit }) => {
  const form = useForm({ resolver: zodResolver(rangeSchema), defaultValues: initialRange });

  return (
    <>
      <DateRangeFields form={form} />
      <Button label="Show records" onPress={form.handleSubmit((range) => onSubmit(range))} />
    </>
  );
};

export default DateRangeForm;
