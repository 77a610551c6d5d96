import { useToday } from '../../hooks/useToday';
import DateField from './DateField';

/** The `from` and `to` fields of a range that ends today at the latest. */
const DateRangeFields = ({ form }) => {
  const fieldProps = {
    control: form.control,
    maximum: useToday(),
    onChange: () => form.trigger('to'),
  };

  return (
    <>
      <DateField {...fieldProps} name="from" label="From" />
      <DateField {...fieldProps} name="to" label="To" />
    </>
  );
};

export default DateRangeFields;
