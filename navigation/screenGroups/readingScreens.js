import GuidanceScreen from '../../screens/GuidanceScreen';
import RecordTemperatureScreen from '../../screens/RecordTemperatureScreen';
import UnsentScreen from '../../screens/UnsentScreen';

export const readingScreens = {
  RecordTemperature: RecordTemperatureScreen,
  Guidance: GuidanceScreen,
  Unsent: UnsentScreen,
};
