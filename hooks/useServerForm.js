import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { setSubmitError } from '../utils/formErrors';

/**
 * A form that `schema` validates and `onSubmit` sends. A rejection of `onSubmit` is shown on the
 * form: `errorFields` maps error codes to field names, and `errorMessages` to the form's wording.
 */
export const useServerForm = ({ schema, defaultValues, onSubmit, errorFields, errorMessages }) => {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { errors, isDirty, isSubmitting } = form.formState;

  const sendValues = async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const field = errorFields?.[error.code] ?? error.field;
      setSubmitError(form, { code: error.code, field }, errorMessages);
    }
  };

  return {
    ...form,
    isDirty,
    isSubmitting,
    submitError: errors.root?.message,
    // The keyboard's return key stays enabled while the submit button is busy.
    submit: () => (isSubmitting ? undefined : form.handleSubmit(sendValues)()),
  };
};
