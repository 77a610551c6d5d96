import BottomSheet from '../../components/common/BottomSheet';
import Button from '../../components/common/Button';

// Not scrollable: a scroll view would compete with the picker's wheels for the drag.
const PickerSheet = ({ title, onDone, onDismiss, children }) => (
  <BottomSheet
    isVisible
    isScrollable={false}
    title={title}
    onDismiss={onDismiss}
    footer={<Button label="Done" onPress={onDone} />}
  >
    {children}
  </BottomSheet>
);

export default PickerSheet;
