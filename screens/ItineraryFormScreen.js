import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import Button from '../components/common/Button';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import useSnackbar from '../components/common/useSnackbar';
import DateField from '../components/form/DateField';
import DiscardGuard from '../components/form/DiscardGuard';
import FormError from '../components/form/FormError';
import SwitchField from '../components/form/SwitchField';
import TextField from '../components/form/TextField';
import useDiscardGuard from '../components/form/useDiscardGuard';
import DeleteRecordButton from '../components/outbox/DeleteRecordButton';
import { MAX_PLACE_LENGTH, MAX_PURPOSE_LENGTH } from '../data/limits';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { useToday } from '../hooks/useToday';
import { enqueueSave } from '../store/outbox/outboxThunks';
import { spacing } from '../theme/tokens';
import { setSubmitError } from '../utils/formErrors';
import { itinerarySchema } from '../utils/itineraries';

const ItineraryFormScreen = ({ navigation, route }) => {
  const itinerary = route.params?.itinerary;
  const dispatch = useDispatch();
  const today = useToday();
  const guard = useDiscardGuard();
  const { showSnackbar } = useSnackbar();
  const { createId } = useDeviceServices();
  const [id] = useState(() => itinerary?.id ?? createId());
  const form = useForm({
    resolver: zodResolver(itinerarySchema),
    defaultValues: {
      place: itinerary?.place ?? '',
      startDate: itinerary?.startDate ?? today,
      endDate: itinerary?.endDate ?? today,
      purpose: itinerary?.purpose ?? '',
      highRisk: itinerary?.highRisk ?? false,
    },
  });
  const { control, formState } = form;

  // A single-day itinerary stays one when its start date moves, until an end date is chosen.
  const handleStartDateChange = (startDate) => {
    const isEndDateChosen = Boolean(itinerary) || form.getFieldState('endDate').isTouched;
    if (!isEndDateChosen) form.setValue('endDate', startDate);
    form.trigger('endDate');
  };

  const closeForm = () => {
    guard.allowLeave();
    if (navigation.isFocused()) navigation.goBack();
  };

  const handleSave = form.handleSubmit(async (values) => {
    try {
      await dispatch(enqueueSave('itinerary', { ...itinerary, ...values, id }));
      showSnackbar('Itinerary saved');
      closeForm();
    } catch (error) {
      setSubmitError(form, error);
    }
  });

  return (
    <Screen
      header={
        <ScreenHeader title={itinerary ? 'Edit itinerary' : 'Add itinerary'} leading="close" />
      }
      contentStyle={styles.content}
      footer={
        <>
          <FormError message={formState.errors.root?.message} />
          <Button label="Save" isBusy={formState.isSubmitting} onPress={handleSave} />
        </>
      }
    >
      <TextField
        control={control}
        name="place"
        label="Place"
        placeholder="A city, venue or event"
        maxLength={MAX_PLACE_LENGTH}
      />
      <DateField
        control={control}
        name="startDate"
        label="Start date"
        onChange={handleStartDateChange}
      />
      <DateField
        control={control}
        name="endDate"
        label="End date"
        onChange={() => form.trigger('endDate')}
      />
      <TextField
        control={control}
        name="purpose"
        label="Purpose (optional)"
        maxLength={MAX_PURPOSE_LENGTH}
      />
      <SwitchField
        control={control}
        name="highRisk"
        label="Crowded or high-risk"
        description="Such as a concert, a hospital visit or a long flight. Your administrators will see it marked."
      />
      {itinerary && (
        <DeleteRecordButton
          kind="itinerary"
          record={itinerary}
          label="Delete itinerary"
          recordName={`“${itinerary.place}”`}
          deletedMessage="Itinerary deleted"
          onDeleted={closeForm}
        />
      )}
      <DiscardGuard guard={guard} isDirty={formState.isDirty} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, gap: spacing.lg },
});

export default ItineraryFormScreen;
