import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAccount } from './useAccount';
import { usePagedQuery } from './usePagedQuery';
import { useQuery } from './useQuery';
import { useServices } from './useServices';

export const MAX_UNREAD_COUNT = 5;

export function isEventUnread(event, readAt) {
  return event.actor === 'platform' && event.createdAt > readAt;
}

export function useActivityList() {
  return usePagedQuery({ collection: 'activityEvents', orderBy: [['createdAt', 'desc']] });
}

/** The count stops at MAX_UNREAD_COUNT, which stands for that many or more. */
export function useUnreadActivityCount() {
  const { activityReadAt } = useAccount().manager;
  // `activityReadAt` is not a filter, so that the offline cache key does not change with it.
  const { data: events = [] } = useQuery({
    collection: 'activityEvents',
    where: [['actor', '==', 'platform']],
    orderBy: [['createdAt', 'desc']],
    limit: MAX_UNREAD_COUNT,
  });
  return events.filter((event) => isEventUnread(event, activityReadAt)).length;
}

/**
 * Marks the log as read while `query` is live on the focused screen. Returns the read time from
 * before this visit, so that new entries stay marked until the manager leaves.
 */
export function useActivityReadMarker(query) {
  const { crashReporter, database } = useServices();
  const { manager } = useAccount();
  const [previousReadAt] = useState(manager.activityReadAt);
  const isFocused = useIsFocused();
  const unreadCount = useUnreadActivityCount();
  const shouldMarkRead = isFocused && query.isLive && unreadCount > 0;
  const newestEventId = query.data?.[0]?.id;

  useEffect(() => {
    if (shouldMarkRead) database.markActivityRead(manager.id).catch(crashReporter.recordError);
  }, [crashReporter, database, manager.id, newestEventId, shouldMarkRead]);

  return previousReadAt;
}
