import { useState } from 'react';

import { formatCount } from '../../utils/text';
import ListRow from '../common/ListRow';

const COLLAPSED_NAME_COUNT = 5;

const NewGroupsRow = ({ groupNames }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = groupNames.length > COLLAPSED_NAME_COUNT;
  const names =
    isCollapsible && !isExpanded ? [...groupNames.slice(0, COLLAPSED_NAME_COUNT), '…'] : groupNames;

  return (
    <ListRow
      title={formatCount(groupNames.length, 'new group')}
      subtitle={names.join(', ')}
      {...(isCollapsible && {
        trailing: isExpanded ? 'Show fewer' : 'Show all',
        onPress: () => setIsExpanded(!isExpanded),
      })}
    />
  );
};

export default NewGroupsRow;
