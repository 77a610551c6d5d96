import { useSelector } from 'react-redux';

import { useMe } from '../../hooks/useMe';
import { announcementsApi } from '../../store/endpoints/announcementsApi';
import { itinerariesApi } from '../../store/endpoints/itinerariesApi';
import { meApi } from '../../store/endpoints/meApi';
import { readingsApi } from '../../store/endpoints/readingsApi';
import { rosterApi } from '../../store/endpoints/rosterApi';
import { summaryApi } from '../../store/endpoints/summaryApi';
import { selectRecentGroupIds } from '../../store/session/sessionSlice';

const POLLING = { pollingInterval: 60_000, skipPollingIfUnfocused: true };

const RosterSubscription = ({ groupId }) => {
  rosterApi.endpoints.getRoster.useQuerySubscription(groupId);
  return null;
};

/**
 * Keeps the queries that open offline fetched and cached while someone is signed in. RTK Query
 * deletes an entry that has no subscriber when it is invalidated.
 */
const OfflineSubscriptions = () => {
  const { person, administeredGroups } = useMe();
  const recentGroupIds = useSelector(selectRecentGroupIds);
  const isChiefAdmin = person.role === 'chiefAdmin';
  const chiefAdminOnly = { skip: !isChiefAdmin };
  const { getAnnouncements, getAnnouncementDrafts } = announcementsApi.endpoints;

  meApi.endpoints.getMe.useQuerySubscription(undefined, POLLING);
  meApi.endpoints.getMyStatus.useQuerySubscription(undefined, POLLING);
  readingsApi.endpoints.getMyReadings.useInfiniteQuerySubscription(person.id);
  itinerariesApi.endpoints.getMyItineraries.useInfiniteQuerySubscription();
  getAnnouncements.useInfiniteQuerySubscription();
  getAnnouncementDrafts.useQuerySubscription(undefined, chiefAdminOnly);
  summaryApi.endpoints.getDailySummary.useQuerySubscription(undefined, chiefAdminOnly);

  const groupIds = new Set([
    ...administeredGroups.map(({ id }) => id),
    ...(isChiefAdmin ? recentGroupIds : []),
  ]);
  return [...groupIds].map((id) => <RosterSubscription key={id} groupId={id} />);
};

export default OfflineSubscriptions;
