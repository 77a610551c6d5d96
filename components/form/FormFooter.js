import Button from '../common/Button';
import FormError from './FormError';

/** The submit button of a `useServerForm` form, under the error of its last submission. */
const FormFooter = ({ form, ...buttonProps }) => (
  <>
    <FormError message={form.submitError} />
    <Button isBusy={form.isSubmitting} onPress={form.submit} {...buttonProps} />
  </>
);

export default FormFooter;
