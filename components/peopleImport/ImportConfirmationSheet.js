import { useServerForm } from '../../hooks/useServerForm';
import { useImportPeopleMutation } from '../../store/endpoints/peopleApi';
import { DEFAULT_SCHEDULE, scheduleSchema } from '../../utils/groups';
import { IMPORT_ERROR_MESSAGES } from '../../utils/peopleImport';
import { formatCount, formatPeopleCount } from '../../utils/text';
import AppText from '../common/AppText';
import BottomSheet from '../common/BottomSheet';
import FormFooter from '../form/FormFooter';
import ScheduleFields from '../groups/ScheduleFields';
import Banner from '../status/Banner';

/** Asks for the schedule of the new groups, and stores the import. */
const ImportConfirmationSheet = ({ isVisible, preview, rowsByAction, onImported, onDismiss }) => {
  const [importPeople] = useImportPeopleMutation();
  const { bytes, sendInvitations, newGroupNames } = preview;
  const { invite, create, error } = rowsByAction;

  const form = useServerForm({
    schema: scheduleSchema,
    defaultValues: DEFAULT_SCHEDULE,
    errorMessages: IMPORT_ERROR_MESSAGES,
    onSubmit: async (schedule) =>
      onImported(await importPeople({ bytes, sendInvitations, ...schedule }).unwrap()),
  });

  const handleDismiss = () => {
    if (!form.isSubmitting) onDismiss();
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={`Import ${formatPeopleCount(invite.length + create.length)}?`}
      footer={<FormFooter form={form} label="Import" />}
      onDismiss={handleDismiss}
    >
      <AppText tone="secondary">
        {invite.length > 0
          ? `${formatCount(invite.length, 'invitation')} will be emailed.`
          : 'No invitations will be emailed.'}
        {newGroupNames.length > 0 &&
          ` Set the deadline and check days for ${formatCount(newGroupNames.length, 'new group')}.`}
      </AppText>
      {newGroupNames.length > 0 && <ScheduleFields control={form.control} />}
      {error.length > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(error.length, 'row')} will be left out until fixed and imported again.`}
        />
      )}
    </BottomSheet>
  );
};

export default ImportConfirmationSheet;
