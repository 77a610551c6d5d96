import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useDayStatus } from '../../hooks/useDayStatus';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useMe } from '../../hooks/useMe';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useToday } from '../../hooks/useToday';
import { selectClockOffsetMs } from '../../store/deviceSlice';
import { listReminderInstants } from '../../utils/reminders';

const CONTENT = { title: 'Time to take your temperature', body: 'Tap to record today’s reading.' };

/** Keeps an enabled reminder scheduled. Each new day tops the schedule up. */
const ReminderScheduler = ({ reminderTime }) => {
  const { notifications, crashReporter } = useDeviceServices();
  const { group, organisation } = useMe();
  const { timezone } = organisation;
  const today = useToday();
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const { permission, requestPermission } = useNotificationPermission();
  const { absence, measurementStatus } = useDayStatus().status;
  const isMeasuredToday = measurementStatus === 'measured';

  // The reminder belongs to the account, so a new phone has it before it has the permission.
  useEffect(() => {
    if (permission === 'undetermined') requestPermission().catch(crashReporter.captureError);
  }, [permission, requestPermission, crashReporter]);

  useEffect(() => {
    if (permission !== 'granted') return;
    const nowMs = Date.now() + clockOffsetMs;
    const schedule = { reminderTime, timezone, group, absence, isMeasuredToday, today, nowMs };
    // The phone triggers notifications by its own clock.
    const reminders = listReminderInstants(schedule).map((instant) => ({
      ...CONTENT,
      date: new Date(Date.parse(instant) - clockOffsetMs),
    }));
    notifications.replaceReminders(reminders).catch(crashReporter.captureError);
  }, [
    permission,
    reminderTime,
    timezone,
    group,
    absence,
    isMeasuredToday,
    today,
    clockOffsetMs,
    notifications,
    crashReporter,
  ]);

  return null;
};

export default ReminderScheduler;
