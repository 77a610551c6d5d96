import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

import ScreenHeader from './ScreenHeader';
import TabHeader from './TabHeader';

/** The header of a screen that is a tab for some roles and is pushed onto the stack for others. */
const TabOrStackHeader = ({ title, action }) => {
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  if (isTab) return <TabHeader title={title} action={action} />;
  return <ScreenHeader title={title} right={action} />;
};

export default TabOrStackHeader;
