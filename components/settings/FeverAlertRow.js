import { useMe } from '../../hooks/useMe';
import { useUpdateMeMutation } from '../../store/endpoints/meApi';
import { getErrorMessage } from '../../utils/errorMessages';
import IconTile from '../common/IconTile';
import SwitchRow from '../common/SwitchRow';
import useSnackbar from '../common/useSnackbar';

const FeverAlertRow = () => {
  const { person } = useMe();
  const { showSnackbar } = useSnackbar();
  const [updateMe, { isLoading, originalArgs }] = useUpdateMeMutation();

  const handleChange = async (feverAlertsEnabled) => {
    const { error } = await updateMe({ feverAlertsEnabled });
    if (error) showSnackbar(getErrorMessage(error));
  };

  return (
    <SwitchRow
      title="Fever alerts"
      subtitle="An email when someone you look after has a fever"
      leading={<IconTile icon="flame-outline" />}
      value={(isLoading ? originalArgs : person).feverAlertsEnabled}
      onValueChange={handleChange}
    />
  );
};

export default FeverAlertRow;
