import { useState } from 'react';
import { RefreshControl } from 'react-native';

import useAppTheme from '../../theme/useAppTheme';

/** Returns a pull-to-refresh control that spins until `onRefresh` settles, or undefined. */
const useRefreshControl = (onRefresh) => {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
};

export default useRefreshControl;
