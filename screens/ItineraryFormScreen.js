import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import DateField from '../components/form/DateField';
import FormScreen from '../components/form/FormScreen';
import SwitchField from '../components/form/SwitchField';
import TextField from '../components/form/TextField';
import DeleteRecordButton from '../components/outbox/DeleteRecordButton';
import { MAX_PLACE_LENGTH, MAX_PURPOSE_LENGTH } from '../data/limits';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { useToday } from '../hooks/useToday';
import { enqueueSave } from '../store/outbox/outboxThunks';
import { spacing } from '../theme/tokens';
import { itinerarySchema } from '../utils/itineraries';

const ItineraryFormScreen = ({ route }) => {
  const itinerary = route.params?.itinerary;
  const dispatch = useDispatch();
  const today = useToday();
  const { createId } = useDeviceServices();
  const [id] = useState(() => itinerary?.id ?? createId());
  const defaultValues = {
    place: itinerary?.place ?? '',
    startDate: itinerary?.startDate ?? today,
    endDate: itinerary?.endDate ?? today,
    purpose: itinerary?.purpose ?? '',
    highRisk: itinerary?.highRisk ?? false,
  };

  // A single-day itinerary stays one when its start date moves, until an end date is chosen.
  const handleStartDateChange = (form, startDate) => {
    const isEndDateChosen = Boolean(itinerary) || form.getFieldState('endDate').isTouched;
    if (!isEndDateChosen) form.setValue('endDate', startDate);
    form.trigger('endDate');
  };

  return (
    <FormScreen
      title={itinerary ? 'Edit itinerary' : 'Add itinerary'}
      leading="close"
      contentStyle={styles.content}
      successMessage="Itinerary saved"
      schema={itinerarySchema}
      defaultValues={defaultValues}
      onSubmit={(values) => dispatch(enqueueSave('itinerary', { ...itinerary, ...values, id }))}
    >
      {(form, leaveScreen) => (
        <>
          <TextField
            control={form.control}
            name="place"
            label="Place"
            placeholder="A city, venue or event"
            maxLength={MAX_PLACE_LENGTH}
          />
          <DateField
            control={form.control}
            name="startDate"
            label="Start date"
            onChange={(startDate) => handleStartDateChange(form, startDate)}
          />
          <DateField
            control={form.control}
            name="endDate"
            label="End date"
            onChange={() => form.trigger('endDate')}
          />
          <TextField
            control={form.control}
            name="purpose"
            label="Purpose (optional)"
            maxLength={MAX_PURPOSE_LENGTH}
          />
          <SwitchField
            control={form.control}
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
              onDeleted={leaveScreen}
            />
          )}
        </>
      )}
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, gap: spacing.lg },
});

export default ItineraryFormScreen;
