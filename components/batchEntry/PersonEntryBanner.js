import { classifyDraft } from '../../utils/batchEntry/batchEntrySelectors';
import { getRangeMessage } from '../../utils/temperatureInput';
import Banner from '../status/Banner';
import LastStepBanner from './LastStepBanner';

const CONFIRMATION_BANNERS = {
  fever: {
    tone: 'danger',
    icon: 'flame',
    message: 'That is a fever. Check the number, then save.',
  },
  low: { tone: 'warning', message: 'That is unusually low. Measure again, or save it.' },
};

/** The one message under the value: a warning about it, or else the result of the last step. */
const PersonEntryBanner = ({ state, onUndo, onRetry, onStartMode }) => {
  const classification = classifyDraft(state);

  if (classification === 'outOfRange') {
    return <Banner isAnnounced tone="danger" message={getRangeMessage(state.input)} />;
  }
  if (classification !== 'incomplete') {
    return <Banner isAnnounced {...CONFIRMATION_BANNERS[classification]} />;
  }
  if (state.steps.length > 0 || state.writes.length > 0) {
    return <LastStepBanner state={state} onUndo={onUndo} onRetry={onRetry} />;
  }

  return (
    <Banner
      icon="flash"
      message="The third digit saves."
      actionLabel={state.mode === 'sequential' ? 'Pick a name' : undefined}
      onAction={() => onStartMode('grid')}
    />
  );
};

export default PersonEntryBanner;
