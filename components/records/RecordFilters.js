import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import GroupFilterChip from './GroupFilterChip';
import PeriodChip from './PeriodChip';

const FLAG_LABELS = { isFever: 'Fever', isProxy: 'Filled in', deleted: 'Deleted' };

/** `onChange` receives the changed fields of `filters`. */
const RecordFilters = ({ filters, onChange }) => (
  <ChipRow>
    <PeriodChip period={filters.period} onChange={(period) => onChange({ period })} />
    <GroupFilterChip group={filters.group} onChange={(group) => onChange({ group })} />
    {Object.entries(FLAG_LABELS).map(([name, label]) => (
      <Chip
        key={name}
        role="checkbox"
        label={label}
        isSelected={filters[name]}
        onPress={() => onChange({ [name]: !filters[name] })}
      />
    ))}
  </ChipRow>
);

export default RecordFilters;
