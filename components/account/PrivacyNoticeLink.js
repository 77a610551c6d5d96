import { useDeviceServices } from '../../hooks/useDeviceServices';
import Button from '../common/Button';

const PrivacyNoticeLink = () => {
  const { apiUrl, links } = useDeviceServices();

  return (
    <Button
      role="link"
      label="Read the privacy notice"
      variant="text"
      icon="open-outline"
      isSmall
      onPress={() => links.openUrl(`${apiUrl}/privacy`)}
    />
  );
};

export default PrivacyNoticeLink;
