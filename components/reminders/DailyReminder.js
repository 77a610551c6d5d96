import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useMe } from '../../hooks/useMe';
import ReminderScheduler from './ReminderScheduler';

// Pushes rather than navigates, which would turn an open proxy or edit form into the person's own.
const openRecordForm = (navigation) => {
  const { name, params } = navigation.getCurrentRoute();
  if (name !== 'RecordTemperature' || params) {
    navigation.dispatch(StackActions.push('RecordTemperature'));
  }
};

/** Schedules the daily reminder and handles taps on it. It must mount after the root navigator. */
const DailyReminder = () => {
  const navigation = useNavigation();
  const { notifications, crashReporter } = useDeviceServices();
  const { reminderTime } = useMe().person;

  useEffect(
    () => notifications.subscribeToTaps(() => openRecordForm(navigation)),
    [notifications, navigation],
  );

  useEffect(() => {
    if (!reminderTime) notifications.cancelReminders().catch(crashReporter.captureError);
  }, [reminderTime, notifications, crashReporter]);

  return reminderTime ? <ReminderScheduler reminderTime={reminderTime} /> : null;
};

export default DailyReminder;
