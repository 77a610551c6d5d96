import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/deviceSlice';
import Banner from './Banner';

/** While offline, says that `activity` ("Inviting") needs a connection, before anything is typed. */
const ConnectionNotice = ({ activity }) => {
  const isOnline = useSelector(selectIsOnline);
  if (isOnline) return null;

  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={`You’re offline. ${activity} needs a connection.`}
    />
  );
};

export default ConnectionNotice;
