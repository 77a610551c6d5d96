import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { getInitialAction, groupRowsByAction } from '../../utils/peopleImport';
import { formatCount, joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import QueryList from '../common/QueryList';
import RowGroup from '../common/RowGroup';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import SwitchRow from '../common/SwitchRow';
import FormError from '../form/FormError';
import ImportActionTiles from './ImportActionTiles';
import ImportConfirmationSheet from './ImportConfirmationSheet';
import ImportRow from './ImportRow';
import NewGroupsRow from './NewGroupsRow';

const SECTION_TITLES = {
  invite: 'Invited by email, and counted once they join',
  create: 'Added to the roster without a sign-in',
  skip: 'Already in your organisation, so skipped',
  error: 'Left out until fixed',
};

const renderRow = ({ item }) => <ImportRow row={item} />;
const getRowNumber = (row) => row.rowNumber;

/** `loader` is from `useImportPreview`, and has a preview. */
const ImportPreviewStep = ({ loader, onImported }) => {
  const { preview, pendingInput } = loader;
  const { rows, newGroupNames, fileName, sendInvitations } = preview;
  const rowsByAction = useMemo(() => groupRowsByAction(rows), [rows]);
  const [selectedAction, setSelectedAction] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const action = selectedAction ?? getInitialAction(rowsByAction);
  const sections = useMemo(
    () => [{ key: action, title: SECTION_TITLES[action], items: rowsByAction[action] }],
    [action, rowsByAction],
  );
  const isReloading = Boolean(pendingInput);
  const hasNewPeople = rowsByAction.invite.length + rowsByAction.create.length > 0;
  const hasNewEmails = rows.some((row) => row.email && row.importAction !== 'skip');

  // Going back returns to the first step, which still holds the pasted rows.
  usePreventRemove(true, loader.clearPreview);

  const handleToggleInvitations = (value) => {
    setSelectedAction(null);
    loader.setSendInvitations(value);
  };

  const header = (
    <>
      <AppText variant="small" tone="secondary">
        {joinDetails(fileName, formatCount(rows.length, 'row'), 'Nothing is saved yet')}
      </AppText>
      {(hasNewEmails || newGroupNames.length > 0) && (
        <RowGroup>
          {hasNewEmails && (
            <SwitchRow
              title="Send invitations"
              subtitle="When off, everyone joins the roster now, without a sign-in"
              value={isReloading ? !sendInvitations : sendInvitations}
              isDisabled={isReloading}
              onValueChange={handleToggleInvitations}
            />
          )}
          {newGroupNames.length > 0 && <NewGroupsRow groupNames={newGroupNames} />}
        </RowGroup>
      )}
      <ImportActionTiles
        rowsByAction={rowsByAction}
        selectedAction={action}
        onSelect={setSelectedAction}
      />
    </>
  );

  const footer = (
    <>
      <FormError message={loader.errorMessage} />
      <Button
        label={hasNewPeople ? 'Continue' : 'Nobody new to import'}
        isBusy={isReloading}
        isDisabled={!hasNewPeople}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Preview" />} footer={footer}>
      <QueryList
        query={{ data: preview }}
        sections={sections}
        renderItem={renderRow}
        keyExtractor={getRowNumber}
        header={header}
        empty={
          <EmptyState
            isCompact
            icon="list-outline"
            title="No rows here"
            message="Tap another count to see its rows."
          />
        }
      />
      <ImportConfirmationSheet
        isVisible={isConfirming}
        preview={preview}
        rowsByAction={rowsByAction}
        onImported={onImported}
        onDismiss={() => setIsConfirming(false)}
      />
    </Screen>
  );
};

export default ImportPreviewStep;
