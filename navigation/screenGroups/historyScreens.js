import HistoryScreen from '../../screens/HistoryScreen';
import MemberDetailScreen from '../../screens/MemberDetailScreen';
import ReadingDetailScreen from '../../screens/ReadingDetailScreen';

export const historyScreens = { History: HistoryScreen, ReadingDetail: ReadingDetailScreen };

export const memberDetailScreens = { MemberDetail: MemberDetailScreen };
