import { joinDetails } from '../../utils/text';
import ScreenHeader from '../common/ScreenHeader';

const BatchEntryHeader = ({ groupName, ...headerProps }) => (
  <ScreenHeader leading="close" title={joinDetails('Roll call', groupName)} {...headerProps} />
);

export default BatchEntryHeader;
