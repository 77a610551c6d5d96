import { useServerForm } from '../../hooks/useServerForm';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import useSnackbar from '../common/useSnackbar';
import DiscardGuard from './DiscardGuard';
import FormFooter from './FormFooter';
import useDiscardGuard from './useDiscardGuard';

/**
 * A screen that saves a form, confirms with `successMessage` and goes back. `children` is called
 * with the form and a function that goes back without the discard question. The remaining props
 * are the options of `useServerForm`.
 */
const FormScreen = ({
  title,
  leading,
  contentStyle,
  submitLabel = 'Save',
  successMessage,
  onSubmit,
  children,
  ...formOptions
}) => {
  const guard = useDiscardGuard();
  const { showSnackbar } = useSnackbar();

  const form = useServerForm({
    ...formOptions,
    async onSubmit(values) {
      await onSubmit(values);
      showSnackbar(successMessage);
      guard.leaveScreen();
    },
  });

  return (
    <Screen
      header={<ScreenHeader title={title} leading={leading} />}
      contentStyle={contentStyle}
      footer={<FormFooter form={form} label={submitLabel} />}
    >
      {children(form, guard.leaveScreen)}
      <DiscardGuard guard={guard} isDirty={form.isDirty} />
    </Screen>
  );
};

export default FormScreen;
