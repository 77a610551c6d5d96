import { getErrorMessage } from './errorMessages';

/**
 * Shows a failed submission on a react-hook-form form: beside the field that the server named, or
 * else as the form's root error.
 */
export const setSubmitError = (form, error, messageOverrides) => {
  const name = error.field in form.getValues() ? error.field : 'root';
  form.setError(name, { message: getErrorMessage(error, messageOverrides) });
};
