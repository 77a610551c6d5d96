import { PERSON_STATUS_LABELS } from '../../utils/people';
import Pill from '../status/Pill';

const TONES_BY_STATUS = { active: 'success', invited: 'warning', deactivated: 'neutral' };

const PersonStatusPill = ({ status }) => (
  <Pill label={PERSON_STATUS_LABELS[status]} tone={TONES_BY_STATUS[status]} />
);

export default PersonStatusPill;
