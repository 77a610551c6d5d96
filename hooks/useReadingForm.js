import { useCallback, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectLastMethod } from '../store/deviceSlice';
import { saveReading } from '../store/outbox/readingThunks';
import { getErrorMessage } from '../utils/errorMessages';
import { getInitialValues, hasChanges } from '../utils/readingForm';
import {
  applyKey,
  BACKSPACE_KEY,
  classifyInput,
  EMPTY_INPUT,
  parseInput,
  stepInput,
} from '../utils/temperatureInput';
import { useDeviceServices } from './useDeviceServices';
import { useMe } from './useMe';

/** The state of the record form. `onSaved(values)` is called once they are stored on the phone. */
export const useReadingForm = ({ subject, editedReading, onSaved }) => {
  const dispatch = useDispatch();
  const { createId, haptics } = useDeviceServices();
  const { organisation } = useMe();
  const lastMethod = useSelector(selectLastMethod);
  const [id] = useState(() => editedReading?.id ?? createId());
  const [initialValues] = useState(() => getInitialValues(editedReading, lastMethod));
  const [values, setValues] = useState(initialValues);
  const [error, setError] = useState(null);
  // Refs, because two presses can arrive before the next render.
  const isInputTouchedRef = useRef(false);
  const isSavingRef = useRef(false);

  const { feverThresholdC } = editedReading ?? organisation;
  const classification = classifyInput(values.input, feverThresholdC);
  const isChanged = hasChanges(values, initialValues);

  const updateInput = useCallback((getNextInput) => {
    isInputTouchedRef.current = true;
    setError(null);
    setValues((current) => ({ ...current, input: getNextInput(current.input) }));
  }, []);

  // The first digit replaces the value of an edited reading.
  const pressKey = useCallback(
    (key) => {
      const shouldReplace = !isInputTouchedRef.current && key !== BACKSPACE_KEY;
      updateInput((input) => applyKey(shouldReplace ? EMPTY_INPUT : input, key));
    },
    [updateInput],
  );

  const saveValues = async () => {
    if (isSavingRef.current) return;
    if (classification === 'incomplete' || classification === 'outOfRange') {
      haptics.playWarning();
      setError(classification === 'incomplete' ? 'Enter the temperature first.' : null);
      return;
    }
    isSavingRef.current = true;
    // Saving an unchanged reading would only add an empty revision, unless it was rejected.
    if (editedReading && !isChanged && editedReading.syncStatus !== 'rejected') {
      onSaved(editedReading);
      return;
    }

    const { input, ...otherValues } = values;
    const readingValues = { ...otherValues, id, valueC: parseInput(input) };
    try {
      const reading = await dispatch(
        saveReading({ values: readingValues, subject, editedReading }),
      );
      if (reading.isFever) haptics.playWarning();
      else haptics.playSuccess();
      onSaved(readingValues);
    } catch (saveError) {
      isSavingRef.current = false;
      haptics.playWarning();
      setError(getErrorMessage(saveError));
    }
  };

  return {
    values,
    classification,
    feverThresholdC,
    error,
    // Choosing a method alone enters nothing that could be lost.
    isDirty: editedReading
      ? isChanged
      : hasChanges({ ...values, method: initialValues.method }, initialValues),
    pressKey,
    stepValue: (tenthCount) => updateInput((input) => stepInput(input, tenthCount)),
    updateValues: (changes) => setValues((current) => ({ ...current, ...changes })),
    saveValues,
  };
};
