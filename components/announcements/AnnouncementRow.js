import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useMe } from '../../hooks/useMe';
import { useToday } from '../../hooks/useToday';
import { radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import { formatRelativeDate } from '../../utils/dateFormat';
import { getLocalDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

const AnnouncementRow = ({ announcement, hasExcerpt }) => {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { id, title, body, pinned, isRead, publishedAt } = announcement;
  const publishedDate = getLocalDate(publishedAt, useMe().organisation.timezone);
  const details = joinDetails(pinned && 'Pinned', formatRelativeDate(publishedDate, useToday()));

  return (
    <ListRow
      aria-label={[title, details, !isRead && 'unread'].filter(Boolean).join(', ')}
      leading={<IconTile icon={pinned ? 'pin' : 'megaphone-outline'} />}
      title={title}
      titleWeight={isRead ? 'regular' : 'bold'}
      subtitle={
        hasExcerpt ? (
          <AppText variant="caption" tone="secondary">
            {details}
          </AppText>
        ) : (
          details
        )
      }
      trailing={!isRead && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
      onPress={() => navigation.navigate('AnnouncementDetail', { announcementId: id })}
    >
      {hasExcerpt && (
        <AppText variant="small" tone="onFill" numberOfLines={2} style={styles.excerpt}>
          {body.replace(/\s+/g, ' ')}
        </AppText>
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  excerpt: { marginTop: spacing.xs },
  dot: { width: 9, height: 9, borderRadius: radius.round },
});

export default AnnouncementRow;
