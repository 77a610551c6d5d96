import { Children } from 'react';
import { View } from 'react-native';

import RowFrame from './RowFrame';

const RowGroup = ({ children, ...viewProps }) => {
  const rows = Children.toArray(children).filter(Boolean);

  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <RowFrame key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowFrame>
      ))}
    </View>
  );
};

export default RowGroup;
