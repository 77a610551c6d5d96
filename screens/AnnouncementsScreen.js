import { useMemo } from 'react';

import AnnouncementRow from '../components/announcements/AnnouncementRow';
import DraftRow from '../components/announcements/DraftRow';
import EmptyState from '../components/common/EmptyState';
import FloatingButton from '../components/common/FloatingButton';
import QueryList from '../components/common/QueryList';
import Screen from '../components/common/Screen';
import TabHeader from '../components/common/TabHeader';
import SyncBanner from '../components/outbox/SyncBanner';
import { useAnnouncementDrafts } from '../hooks/useAnnouncementDrafts';
import { useAnnouncements } from '../hooks/useAnnouncements';
import { useMe } from '../hooks/useMe';
import { useRefreshWhileVisible } from '../hooks/useRefreshWhileVisible';

const renderItem = ({ item }) =>
  item.status === 'draft' ? (
    <DraftRow draft={item} />
  ) : (
    <AnnouncementRow announcement={item} hasExcerpt />
  );

const AnnouncementsScreen = ({ navigation }) => {
  const isChiefAdmin = useMe().person.role === 'chiefAdmin';
  const { query, announcements } = useAnnouncements({ refetchOnMountOrArgChange: true });
  const drafts = useAnnouncementDrafts();
  useRefreshWhileVisible(query.refetch);

  const sections = useMemo(() => {
    const publishedIds = new Set(announcements.map(({ id }) => id));
    const unpublished = drafts.filter(({ id }) => !publishedIds.has(id));
    return [
      { key: 'drafts', title: 'Drafts', items: unpublished },
      {
        key: 'published',
        title: unpublished.length > 0 ? 'Published' : undefined,
        items: announcements,
      },
    ].filter(({ items }) => items.length > 0);
  }, [drafts, announcements]);

  const openEditor = () => navigation.navigate('AnnouncementEditor');
  const hasFloatingButton = isChiefAdmin && !(sections.length === 0 && query.data);

  return (
    <Screen
      isScrollable={false}
      header={<TabHeader title="Announcements" />}
      floatingAction={
        hasFloatingButton && (
          <FloatingButton label="New announcement" icon="add" onPress={openEditor} />
        )
      }
    >
      <QueryList
        query={query}
        sections={sections}
        renderItem={renderItem}
        hasFloatingButton={hasFloatingButton}
        header={<SyncBanner updatedAtMs={query.fulfilledTimeStamp} />}
        staleMessage={null}
        empty={
          <EmptyState
            icon="megaphone-outline"
            title="No announcements yet"
            message={
              isChiefAdmin
                ? 'Share news with everyone in your organisation.'
                : 'News from your organisation will appear here. Pull down to check again.'
            }
            actionLabel={isChiefAdmin ? 'New announcement' : undefined}
            onAction={openEditor}
          />
        }
      />
    </Screen>
  );
};

export default AnnouncementsScreen;
