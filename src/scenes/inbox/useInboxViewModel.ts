import type {Notification} from '@tramline/domain';
import {useEffect} from 'react';
import {
  useGetNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '@/data/endpoints/notifications';
import {useAppNavigation} from '../routes';
import {usePagedList, type PagedList} from '../shared/usePagedList';

interface InboxViewModel {
  notifications: PagedList<Notification>;
  openSubject: (notification: Notification) => void;
  goBack: () => void;
}

export function useInboxViewModel(): InboxViewModel {
  const navigation = useAppNavigation();
  const notifications = usePagedList(useGetNotificationsInfiniteQuery());
  const [markNotificationsRead] = useMarkNotificationsReadMutation();

  const newestId = notifications.data?.[0]?.id;
  useEffect(() => {
    if (newestId) {
      markNotificationsRead(newestId);
    }
  }, [newestId, markNotificationsRead]);

  function openSubject({event, groupId}: Notification): void {
    if ('matchId' in event) {
      navigation.navigate('MatchDetail', {matchId: event.matchId});
    } else if ('reservationId' in event) {
      navigation.navigate('ReservationDetail', {reservationId: event.reservationId});
    } else if ('seasonId' in event) {
      navigation.navigate('Barrage', {groupId: groupId!, seasonId: event.seasonId});
    } else if ('previousScore' in event) {
      navigation.navigate('MatchesTab', {screen: 'MatchHistory', pop: true});
    } else if (event.type === 'entry_rejected' || event.type === 'member_removed') {
      navigation.navigate('GroupsTab', {screen: 'Groups', pop: true});
    } else {
      navigation.navigate(event.type === 'entry_requested' ? 'ManageGroup' : 'GroupHome', {
        groupId: groupId!,
      });
    }
  }

  return {notifications, openSubject, goBack: navigation.goBack};
}
