import { StyleSheet, View } from 'react-native';

import { useMe } from '../../hooks/useMe';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/tokens';
import { formatDayHeading } from '../../utils/dateFormat';
import { getLocalDate, getLocalTime } from '../../utils/dates';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import Pill from '../status/Pill';
import LinkedText from './LinkedText';

const AnnouncementArticle = ({ announcement }) => {
  const { title, body, pinned, authorName, publishedAt } = announcement;
  const { timezone } = useMe().organisation;
  const day = formatDayHeading(getLocalDate(publishedAt, timezone), useToday());

  return (
    <Card style={styles.card}>
      {pinned && <Pill tone="primary" icon="pin" label="Pinned" style={styles.pill} />}
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <View style={styles.byline}>
        <Avatar name={authorName} />
        <View style={styles.author}>
          <AppText variant="small" weight="medium">
            {authorName}
          </AppText>
          <AppText variant="small" tone="secondary">
            {day}, {getLocalTime(publishedAt, timezone)}
          </AppText>
        </View>
      </View>
      <LinkedText text={body} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, gap: spacing.lg },
  pill: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  author: { flex: 1 },
});

export default AnnouncementArticle;
