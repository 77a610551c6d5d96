import Pill from './Pill';

const FeverPill = ({ label = 'Fever', ...pillProps }) => (
  <Pill isSolid icon="flame" label={label} {...pillProps} />
);

export default FeverPill;
