import AnnouncementDetailScreen from '../../screens/AnnouncementDetailScreen';
import AnnouncementEditorScreen from '../../screens/AnnouncementEditorScreen';
import ItinerariesScreen from '../../screens/ItinerariesScreen';
import ItineraryFormScreen from '../../screens/ItineraryFormScreen';

export const contentScreens = {
  Itineraries: ItinerariesScreen,
  ItineraryForm: ItineraryFormScreen,
  AnnouncementDetail: AnnouncementDetailScreen,
};

export const announcementAdminScreens = { AnnouncementEditor: AnnouncementEditorScreen };
