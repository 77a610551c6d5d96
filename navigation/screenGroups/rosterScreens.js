import BatchEntryScreen from '../../screens/BatchEntryScreen';
import RosterScreen from '../../screens/RosterScreen';

export const rosterScreens = { Roster: RosterScreen, BatchEntry: BatchEntryScreen };
