import { apiSchemas } from '../http/apiSpecification.js';

const { Name, NewPassword } = apiSchemas;

const countCharacters = (text) => [...text].length;

function getNameError(name) {
  if (name.trim() === '') return 'Enter your name.';
  if (countCharacters(name) > Name.maxLength) return `Use at most ${Name.maxLength} characters.`;
  return undefined;
}

function getNewPasswordError(password) {
  const { minLength, maxLength } = NewPassword;
  if (countCharacters(password) < minLength) return `Use at least ${minLength} characters.`;
  if (countCharacters(password) > maxLength) return `Use at most ${maxLength} characters.`;
  return undefined;
}

export function buildNameField(value) {
  const error = getNameError(value);
  return { name: 'name', label: 'Your name', type: 'text', autocomplete: 'name', value, error };
}

/** `submittedPassword` is validated when given, and is never sent back to the browser. */
export function buildNewPasswordField(label, submittedPassword) {
  return {
    name: 'password',
    label,
    type: 'password',
    autocomplete: 'new-password',
    minLength: NewPassword.minLength,
    hint: `At least ${NewPassword.minLength} characters.`,
    error: submittedPassword === undefined ? undefined : getNewPasswordError(submittedPassword),
  };
}

export function hasFieldErrors(page) {
  return page.form.fields.some((field) => field.error);
}
