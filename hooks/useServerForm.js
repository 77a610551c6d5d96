import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { setSubmitError } from '../utils/formErrors';

/**
 * A form that `schema` validates and `onSubmit` sends. A rejection of `onSubmit` is shown on the
 * form: `errorFields` maps error codes to field names, and `errorMessages` to the form's wording.
 * A second submit button calls `submitWith(onValid)`, which uses `onValid` instead of `onSubmit`.
 */
export const useServerForm = ({ schema, defaultValues, onSubmit, errorFields, errorMessages }) => {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { errors, isDirty, isSubmitting } = form.formState;

  const sendValues = async (values, onValid) => {
    try {
      await onValid(values);
    } catch (error) {
      const field = errorFields?.[error.code] ?? error.field;
      setSubmitError(form, { code: error.code, field }, errorMessages);
    }
  };

  // The keyboard's return key stays enabled while the submit button is busy.
  const submitWith = (onValid) =>
    isSubmitting ? undefined : form.handleSubmit((values) => sendValues(values, onValid))();

  return {
    ...form,
    isDirty,
    isSubmitting,
    submitError: errors.root?.message,
    submit: () => submitWith(onSubmit),
    submitWith,
  };
};
