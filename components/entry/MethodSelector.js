import { createOptions, METHOD_LABELS } from '../../data/labels';
import SegmentedControl from '../common/SegmentedControl';

const METHOD_OPTIONS = createOptions(METHOD_LABELS);

const MethodSelector = ({ value, onChange }) => (
  <SegmentedControl label="Method" options={METHOD_OPTIONS} value={value} onChange={onChange} />
);

export default MethodSelector;
