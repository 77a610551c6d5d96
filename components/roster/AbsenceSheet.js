import BottomSheet from '../common/BottomSheet';
import AbsenceForm from './AbsenceForm';

/**
 * Marks `person` absent, or changes or ends their `absence`, through the outbox. `onSaved` is
 * called once a new or changed absence is stored, in place of the confirmation snackbar.
 */
const AbsenceSheet = ({ person, absence, isVisible, onDismiss, onSaved }) => (
  <BottomSheet
    isVisible={isVisible}
    title={absence ? 'Away' : 'Mark as away'}
    onDismiss={onDismiss}
  >
    {person && (
      <AbsenceForm
        key={person.id}
        person={person}
        absence={absence}
        onDismiss={onDismiss}
        onSaved={onSaved}
      />
    )}
  </BottomSheet>
);

export default AbsenceSheet;
