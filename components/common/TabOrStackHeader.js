import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

import ScreenHeader from './ScreenHeader';
import TabHeader from './TabHeader';

/** The header of a screen that is a tab for some roles and is pushed onto the stack for others. */
const TabOrStackHeader = ({ title }) => {
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  if (isTab) return <TabHeader title={title} />;
  return <ScreenHeader title={title} />;
};

export default TabOrStackHeader;
