import { useNavigation } from '@react-navigation/native';

import { listWrites } from '../../utils/batchEntry/batchEntrySelectors';
import { countStatuses, filterByStatus, isAwaitingReading } from '../../utils/roster';
import { joinDetails } from '../../utils/text';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import QueryList from '../common/QueryList';
import Screen from '../common/Screen';
import SuccessView from '../common/SuccessView';
import RosterRow from '../roster/RosterRow';
import BatchEntryHeader from './BatchEntryHeader';
import DeliveryBanner from './DeliveryBanner';
import LastStepBanner from './LastStepBanner';

const renderItem = ({ item }) => <RosterRow person={item} />;

/** Sorts the people whom the batch entry covered by their live status. */
const summarisePeople = ({ queuedIds, steps }, rosterPeople) => {
  const stepTypesById = new Map(steps.map(({ personId, type }) => [personId, type]));
  const people = rosterPeople.filter(({ id }) => stepTypesById.has(id) || queuedIds.includes(id));
  const awaitingPeople = people.filter(isAwaitingReading);
  const skippedPeople = awaitingPeople.filter(({ id }) => stepTypesById.get(id) === 'skip');
  const remainingPeople = awaitingPeople.filter((person) => !skippedPeople.includes(person));
  const { measuredCount, absentCount } = countStatuses(people);

  return {
    hasRemainingPeople: awaitingPeople.some(({ id }) => !stepTypesById.has(id)),
    message: joinDetails(
      `${measuredCount} measured`,
      absentCount > 0 && `${absentCount} away`,
      skippedPeople.length > 0 && `${skippedPeople.length} skipped`,
      remainingPeople.length > 0 && `${remainingPeople.length} left`,
    ),
    sections: [
      { key: 'fever', title: 'Fever', items: people.filter(({ hasFever }) => hasFever) },
      { key: 'skipped', title: 'Skipped', items: skippedPeople },
      { key: 'remaining', title: 'Not measured', items: remainingPeople },
      { key: 'absent', title: 'Away', items: filterByStatus(people, 'absent') },
    ],
  };
};

const getOutcome = (state, hasRemainingPeople) => {
  if (listWrites(state, 'failed').length > 0) {
    return { icon: 'alert', tone: 'danger', title: 'Not everything is saved' };
  }
  return hasRemainingPeople
    ? { icon: 'pause', tone: 'primary', title: 'Roll call paused' }
    : { title: 'Roll call finished' };
};

const BatchEntrySummary = ({ state, roster, dispatch, onStartMode }) => {
  const navigation = useNavigation();
  const { hasRemainingPeople, message, sections } = summarisePeople(state, roster.people);

  const footer = (
    <ButtonRow>
      {hasRemainingPeople && (
        <Button variant="tonal" label="Continue" onPress={() => onStartMode(state.mode)} />
      )}
      <Button label="Done" onPress={() => navigation.goBack()} />
    </ButtonRow>
  );

  return (
    <Screen
      isScrollable={false}
      header={<BatchEntryHeader groupName={roster.groupName} />}
      footer={footer}
    >
      <QueryList
        query={{ data: roster }}
        sections={sections}
        renderItem={renderItem}
        header={
          <SuccessView {...getOutcome(state, hasRemainingPeople)} message={message}>
            <LastStepBanner
              state={state}
              onUndo={() => dispatch('undoStep')}
              onRetry={() => dispatch('retryWrites')}
            />
            <DeliveryBanner groupId={roster.groupId} />
          </SuccessView>
        }
      />
    </Screen>
  );
};

export default BatchEntrySummary;
