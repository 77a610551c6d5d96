import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';

const listButtons = ({ classification, isGridMode, canMarkAbsent, handlers }) => {
  switch (classification) {
    case 'fever':
      return [
        { label: 'Add symptoms', onPress: handlers.editSymptoms },
        { label: 'Save fever', variant: 'danger', onPress: handlers.confirmValue },
      ];
    case 'low':
      return [
        { label: 'Measure again', onPress: handlers.clearInput },
        { label: 'Save anyway', variant: 'primary', onPress: handlers.confirmValue },
      ];
    case 'outOfRange':
      return [{ label: 'Clear', onPress: handlers.clearInput }];
    default:
      return [
        { label: 'Details', onPress: handlers.toggleDetails },
        canMarkAbsent && { label: 'Away', onPress: handlers.markAbsent },
        isGridMode
          ? { label: 'Names', onPress: handlers.showGrid }
          : { label: 'Skip', onPress: handlers.skipPerson },
      ].filter(Boolean);
  }
};

/** The buttons under the keypad, which depend on the `classification` of the value. */
const PersonEntryActions = ({ isCompact, ...options }) => (
  <ButtonRow>
    {listButtons(options).map((button) => (
      <Button key={button.label} variant="tonal" isSmall={isCompact} {...button} />
    ))}
  </ButtonRow>
);

export default PersonEntryActions;
