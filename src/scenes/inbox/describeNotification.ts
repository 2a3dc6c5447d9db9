import type {Notification} from '@tramline/domain';
import moment from 'moment';
import {translate} from '@/i18n';

export function describeNotification({event, actor, groupName}: Notification): string {
  const values = {...event, name: actor?.displayName, group: groupName};
  switch (event.type) {
    case 'match_confirmed':
      return translate(actor ? 'inbox.events.match_confirmed' : 'inbox.autoConfirmed', values);
    case 'access_changed': {
      const permissions = event.permissions
        .map(permission => translate(`inbox.permissions.${permission}`))
        .join(', ');
      const access = event.role === 'member' && permissions ? 'manager' : event.role;
      return translate(`inbox.access.${access}`, {...values, permissions});
    }
    case 'season_closed':
      return translate(`inbox.seasonClosed.${event.movement ?? 'withdrawn'}`, values);
    case 'reservation_player_added':
    case 'reservation_cancelled': {
      const time = moment.parseZone(event.startsAt).format('ddd D MMM, HH:mm');
      return translate(`inbox.events.${event.type}`, {...values, time});
    }
    default:
      return translate(`inbox.events.${event.type}`, values);
  }
}
