import { useController } from 'react-hook-form';

import RowGroup from '../common/RowGroup';
import SwitchRow from '../common/SwitchRow';

const SwitchField = ({ control, name, label, description, ...rowProps }) => {
  const { field } = useController({ control, name });

  return (
    <RowGroup>
      <SwitchRow
        {...rowProps}
        title={label}
        subtitle={description}
        value={field.value}
        onValueChange={field.onChange}
      />
    </RowGroup>
  );
};

export default SwitchField;
