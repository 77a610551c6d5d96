import { useState } from 'react';

import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useMe } from '../../hooks/useMe';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useTimezoneName } from '../../hooks/useTimezoneName';
import { useUpdateMeMutation } from '../../store/endpoints/meApi';
import { getErrorMessage } from '../../utils/errorMessages';
import { getDefaultReminderTime } from '../../utils/reminders';
import BottomSheet from '../common/BottomSheet';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SwitchRow from '../common/SwitchRow';
import useSnackbar from '../common/useSnackbar';
import Banner from '../status/Banner';
import ReminderTimeForm from './ReminderTimeForm';

/** The daily reminder's card in Settings, and the hint for a denied permission. */
const ReminderSettings = () => {
  const { person, group } = useMe();
  const { links } = useDeviceServices();
  const { showSnackbar } = useSnackbar();
  const timezoneName = useTimezoneName();
  const { permission, requestPermission } = useNotificationPermission();
  const [updateMe] = useUpdateMeMutation();
  const [isEditingTime, setIsEditingTime] = useState(false);
  const isDenied = permission === 'denied';
  const isEnabled = Boolean(person.reminderTime) && !isDenied;

  const handleToggle = async (shouldEnable) => {
    try {
      if (shouldEnable && (await requestPermission()) !== 'granted') return;
      const enabledTime = person.reminderTime ?? getDefaultReminderTime(group);
      await updateMe({ reminderTime: shouldEnable ? enabledTime : null }).unwrap();
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    }
  };

  const handleTimeSubmit = async (values) => {
    await updateMe(values).unwrap();
    setIsEditingTime(false);
  };

  return (
    <>
      <RowGroup>
        <SwitchRow
          leading={<IconTile icon="notifications-outline" />}
          title="Daily reminder"
          subtitle="Skipped once measured"
          value={isEnabled}
          onValueChange={handleToggle}
        />
        {isEnabled && (
          <ListRow
            leading={<IconTile icon="time-outline" />}
            title="Reminder time"
            subtitle={timezoneName}
            trailing={person.reminderTime}
            hasChevron
            onPress={() => setIsEditingTime(true)}
          />
        )}
      </RowGroup>
      {isDenied && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          message="Reminders are off because notifications aren’t allowed for Thermoroll."
          actionLabel="Open settings"
          onAction={() => links.openAppSettings()}
        />
      )}
      <BottomSheet
        isVisible={isEditingTime}
        title="Reminder time"
        onDismiss={() => setIsEditingTime(false)}
      >
        <ReminderTimeForm
          reminderTime={person.reminderTime}
          hint={timezoneName ? `24-hour clock, ${timezoneName}.` : '24-hour clock.'}
          onSubmit={handleTimeSubmit}
        />
      </BottomSheet>
    </>
  );
};

export default ReminderSettings;
