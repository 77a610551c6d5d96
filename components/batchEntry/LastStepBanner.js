import { getStepWrite, listWrites } from '../../utils/batchEntry/batchEntrySelectors';
import { describeStep, describeWrite } from '../../utils/batchEntry/batchEntryText';
import Banner from '../status/Banner';

const getAppearance = (state, step) => {
  if (step.type === 'skip') return { icon: 'play-skip-forward' };
  if (step.type === 'absence') return { icon: 'home' };
  const { status, record } = getStepWrite(state, step);
  if (status !== 'stored') return { icon: 'ellipsis-horizontal-circle' };
  return record.isFever ? { tone: 'danger', icon: 'flame' } : { tone: 'success' };
};

/** The last step with Undo, or the writes that the phone could not store with Retry. */
const LastStepBanner = ({ state, onUndo, onRetry }) => {
  const failedWrites = listWrites(state, 'failed');
  const step = state.steps.at(-1);

  if (failedWrites.length > 0) {
    return (
      <Banner
        isAnnounced
        tone="danger"
        title={`Not saved: ${failedWrites.map((write) => describeWrite(state, write)).join(', ')}`}
        message="Free some space on this phone, then retry."
        actionLabel="Retry"
        onAction={onRetry}
      />
    );
  }
  if (!step) return null;

  return (
    <Banner
      {...getAppearance(state, step)}
      message={describeStep(state, step)}
      actionLabel="Undo"
      onAction={onUndo}
    />
  );
};

export default LastStepBanner;
