import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import Button from '../components/common/Button';
import ButtonRow from '../components/common/ButtonRow';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import useSnackbar from '../components/common/useSnackbar';
import DiscardGuard from '../components/form/DiscardGuard';
import FormError from '../components/form/FormError';
import SwitchField from '../components/form/SwitchField';
import TextField from '../components/form/TextField';
import useDiscardGuard from '../components/form/useDiscardGuard';
import DeleteRecordButton from '../components/outbox/DeleteRecordButton';
import { MAX_ANNOUNCEMENT_BODY_LENGTH, MAX_ANNOUNCEMENT_TITLE_LENGTH } from '../data/limits';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { useServerForm } from '../hooks/useServerForm';
import { publishAnnouncement, saveDraft } from '../store/outbox/announcementThunks';
import { spacing } from '../theme/tokens';
import { announcementSchema } from '../utils/announcements';

const DRAFT_ERROR_MESSAGES = {
  network_error: 'Publishing needs a connection. You can save it as a draft now.',
};

const AnnouncementEditorScreen = ({ route }) => {
  const announcement = route.params?.announcement;
  const isPublished = announcement?.status === 'published';
  const dispatch = useDispatch();
  const guard = useDiscardGuard();
  const { showSnackbar } = useSnackbar();
  const { createId } = useDeviceServices();
  const [id] = useState(() => announcement?.id ?? createId());

  const saveAnnouncement = async (createThunk, values, successMessage) => {
    await dispatch(createThunk({ ...announcement, ...values, id }));
    showSnackbar(successMessage);
    guard.leaveScreen();
  };

  const form = useServerForm({
    schema: announcementSchema,
    defaultValues: {
      title: announcement?.title ?? '',
      body: announcement?.body ?? '',
      pinned: announcement?.pinned ?? false,
    },
    errorMessages: isPublished ? {} : DRAFT_ERROR_MESSAGES,
    async onSubmit(values) {
      if (!values.body) {
        form.setError('body', { message: 'Write a message before publishing.' });
        return;
      }
      await saveAnnouncement(
        publishAnnouncement,
        values,
        isPublished ? 'Changes saved' : 'Published',
      );
    },
  });
  const { control } = form;

  const handleSaveDraft = () =>
    form.submitWith((values) => saveAnnouncement(saveDraft, values, 'Draft saved'));

  const draftTitle = announcement ? 'Edit draft' : 'New announcement';

  return (
    <Screen
      header={
        <ScreenHeader title={isPublished ? 'Edit announcement' : draftTitle} leading="close" />
      }
      contentStyle={styles.content}
      footer={
        <>
          <FormError message={form.submitError} />
          <ButtonRow>
            {!isPublished && (
              <Button
                label="Save as draft"
                variant="tonal"
                isDisabled={form.isSubmitting}
                onPress={handleSaveDraft}
              />
            )}
            <Button
              label={isPublished ? 'Save changes' : 'Publish'}
              isBusy={form.isSubmitting}
              onPress={form.submit}
            />
          </ButtonRow>
        </>
      }
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        maxLength={MAX_ANNOUNCEMENT_TITLE_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <TextField
        control={control}
        name="body"
        label="Message"
        hint="Web addresses become links."
        isMultiline
        maxLength={MAX_ANNOUNCEMENT_BODY_LENGTH}
      />
      <SwitchField
        control={control}
        name="pinned"
        label="Pin to the top"
        description="Stays above newer announcements until you unpin it."
      />
      {announcement && !isPublished && (
        <DeleteRecordButton
          kind="announcementDraft"
          record={announcement}
          label="Delete draft"
          recordName={`“${announcement.title}”`}
          deletedMessage="Draft deleted"
          onDeleted={guard.leaveScreen}
        />
      )}
      <DiscardGuard guard={guard} isDirty={form.isDirty} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, gap: spacing.lg },
});

export default AnnouncementEditorScreen;
