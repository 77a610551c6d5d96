import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import ThemeProvider from '../../theme/ThemeProvider';
import SelectField from './SelectField';
import TextField from './TextField';
import TimeField from './TimeField';

const Form = ({ Field, ...fieldProps }) => {
  const { control } = useForm({ defaultValues: { field: '' } });

  return <Field control={control} name="field" label="Field" {...fieldProps} />;
};

const renderField = (Field, fieldProps) =>
  renderAsync(<Form Field={Field} {...fieldProps} />, { wrapper: ThemeProvider });

test('counts an emoji as one character', async () => {
  await renderField(TextField, { maxLength: 200 });

  fireEvent.changeText(screen.getByLabelText('Field'), 'Hi 😀');

  expect(await screen.findByText('4/200')).toBeOnTheScreen();
});

test('reveals a password on request', async () => {
  await renderField(TextField, { type: 'password' });

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Field')).toHaveProp('secureTextEntry', false);
});

test.each([
  ['0830', '08:30'],
  ['830', '08:30'],
  ['1:45', '01:45'],
  ['17:05', '17:05'],
])('masks the time %s as %s', async (text, expectedTime) => {
  await renderField(TimeField);

  fireEvent.changeText(screen.getByLabelText('Field'), text);

  expect(await screen.findByDisplayValue(expectedTime)).toBeOnTheScreen();
});

test('selects an option found by searching', async () => {
  const options = Array.from({ length: 400 }, (_, index) => ({
    value: index,
    label: `Zone ${index}`,
  }));
  await renderField(SelectField, { options, searchPlaceholder: 'Search' });

  fireEvent.press(screen.getByRole('button', { name: 'Field: Choose' }));
  fireEvent.changeText(await screen.findByLabelText('Search'), '399');
  fireEvent.press(await screen.findByRole('radio', { name: 'Zone 399' }));

  expect(await screen.findByRole('button', { name: 'Field: Zone 399' })).toBeOnTheScreen();
});
