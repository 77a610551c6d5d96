import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/common/AppText';
import Icon from '../components/common/Icon';
import Tappable from '../components/common/Tappable';
import { useUnreadAnnouncementCount } from '../hooks/useUnreadAnnouncementCount';
import { radius, spacing } from '../theme/tokens';
import useAppTheme from '../theme/useAppTheme';

const TAB_ICONS = {
  Home: 'home',
  History: 'stats-chart',
  Itineraries: 'airplane',
  Records: 'list',
  People: 'people',
  Announcements: 'megaphone',
};
const MAX_BADGE_COUNT = 9;

/** Tabs take the width of their labels, so that "Announcements" fits on a small phone. */
const TabBar = ({ state, navigation, insets }) => {
  const { colors } = useAppTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const unreadCount = useUnreadAnnouncementCount();

  const handlePress = (route) => {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  };

  const renderTab = (route, index) => {
    const isSelected = index === state.index;
    const tone = isSelected ? 'primary' : 'secondary';
    const badgeCount = route.name === 'Announcements' ? unreadCount : 0;
    return (
      <Tappable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        aria-label={badgeCount > 0 ? `${route.name}, ${badgeCount} unread` : route.name}
        onPress={() => handlePress(route)}
        style={styles.tab}
      >
        <View>
          <Icon
            name={`${TAB_ICONS[route.name]}${isSelected ? '' : '-outline'}`}
            size={24}
            tone={tone}
          />
          {badgeCount > 0 && (
            <View style={[styles.badge, { backgroundColor: colors.dangerSolid }]}>
              <AppText
                variant="caption"
                weight="bold"
                color={colors.onSolid}
                allowFontScaling={false}
              >
                {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
              </AppText>
            </View>
          )}
        </View>
        <AppText
          variant="caption"
          tone={tone}
          weight={isSelected ? 'medium' : 'regular'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
        >
          {route.name}
        </AppText>
      </Tappable>
    );
  };

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map(renderTab)}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: spacing.xs },
  tab: {
    flexGrow: 1,
    minWidth: 64,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  badge: {
    position: 'absolute',
    top: -4,
    left: 16,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
  },
});

export default TabBar;
