import {isAuthorOpponent, type DisplayedMatch} from '@tramline/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Flag from 'lucide-react-native/icons/flag';
import {translate} from '@/i18n';
import type {BadgeProps} from '../Badge/Badge';

/** Returns null for a match that is synced and confirmed. */
export function getMatchBadge(
  match: Pick<DisplayedMatch, 'status' | 'syncStatus' | 'createdBy' | 'players'>,
  ownProfileId: string,
): BadgeProps | null {
  if (match.syncStatus === 'rejected') {
    return {tone: 'danger', icon: CircleAlert, label: translate('match.status.needsAttention')};
  }
  if (match.syncStatus === 'waiting') {
    return {tone: 'info', icon: CloudUpload, label: translate('match.status.waitingToSync')};
  }
  if (match.status === 'disputed') {
    return {tone: 'danger', icon: Flag, label: translate('match.status.disputed')};
  }
  if (match.status === 'pending') {
    const key = isAuthorOpponent(match, ownProfileId) ? 'toConfirm' : 'pending';
    return {tone: 'warning', icon: Clock, label: translate(`match.status.${key}`)};
  }
  return null;
}
