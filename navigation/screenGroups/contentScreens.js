import ItinerariesScreen from '../../screens/ItinerariesScreen';

export const contentScreens = { Itineraries: ItinerariesScreen };

export const announcementAdminScreens = {};
