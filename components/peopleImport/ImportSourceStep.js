import { useWatch } from 'react-hook-form';

import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from '../../data/limits';
import { formatPeopleCount } from '../../utils/text';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import DiscardGuard from '../form/DiscardGuard';
import FormError from '../form/FormError';
import TextField from '../form/TextField';
import ConnectionNotice from '../status/ConnectionNotice';
import ImportExample from './ImportExample';

/** `control` belongs to a form with the field `pastedText`; `loader` is from `useImportPreview`. */
const ImportSourceStep = ({ control, loader }) => {
  const pastedText = useWatch({ control, name: 'pastedText' });
  const hasPastedText = pastedText.trim() !== '';
  const { pendingInput } = loader;

  const footer = (
    <>
      <FormError message={loader.errorMessage} />
      {hasPastedText && (
        <Button
          label="Preview pasted rows"
          isBusy={pendingInput === 'text'}
          isDisabled={pendingInput === 'file'}
          onPress={() => loader.previewText(pastedText)}
        />
      )}
      <Button
        variant={hasPastedText ? 'text' : 'primary'}
        icon="document-attach-outline"
        label="Choose a file"
        isBusy={pendingInput === 'file'}
        isDisabled={pendingInput === 'text'}
        onPress={loader.previewFile}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Import a list" />} footer={footer}>
      <ConnectionNotice activity="Importing" />
      <AppText>
        Choose an Excel (.xlsx), CSV or TSV file, or paste rows from a spreadsheet. You see a
        preview before anyone is added.
      </AppText>
      <ImportExample />
      <AppText variant="small" tone="secondary">
        Only the name is required. Email, group, role and reference number can come in any order,
        and other columns are ignored. Up to {formatPeopleCount(MAX_IMPORT_ROW_COUNT)} and{' '}
        {MAX_IMPORT_MEGABYTES} MB.
      </AppText>
      <TextField
        control={control}
        name="pastedText"
        label="Pasted rows"
        hint="Include the row of column titles"
        type="code"
        isMultiline
      />
      <DiscardGuard isDirty={hasPastedText} title="Discard the pasted rows?" />
    </Screen>
  );
};

export default ImportSourceStep;
