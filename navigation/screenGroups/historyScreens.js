import HistoryScreen from '../../screens/HistoryScreen';

export const historyScreens = { History: HistoryScreen };

export const memberDetailScreens = {};
