import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { MAX_NOTE_LENGTH } from '../../data/limits';
import { noteFormSchema } from '../../utils/readingForm';
import BottomSheet from '../common/BottomSheet';
import Button from '../common/Button';
import TextField from '../form/TextField';

/** Closing the sheet in any way keeps the text. It stays open while the text is too long. */
const NoteSheet = ({ isVisible, value, onChange, onDismiss }) => {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(noteFormSchema),
    values: { note: value },
  });

  const handleClose = handleSubmit(({ note }) => {
    onChange(note);
    onDismiss();
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Add a note"
      onDismiss={handleClose}
      footer={<Button label="Done" onPress={handleClose} />}
    >
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Medicine taken, exercise, anything unusual"
        maxLength={MAX_NOTE_LENGTH}
        isMultiline
        autoFocus
      />
    </BottomSheet>
  );
};

export default NoteSheet;
