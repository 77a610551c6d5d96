import { useMe } from '../../hooks/useMe';
import { getLocalTime } from '../../utils/dates';
import Banner from '../status/Banner';

const RemindedBanner = ({ remindedAt }) => {
  const { timezone } = useMe().organisation;

  return (
    <Banner
      tone="warning"
      icon="notifications"
      title="Please record your temperature"
      message={`An administrator reminded you at ${getLocalTime(remindedAt, timezone)}.`}
    />
  );
};

export default RemindedBanner;
