import {isAuthorOpponent, type DisplayedMatch} from '@tramline/domain';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactNode} from 'react';
import {Banner} from '@/components/Banner/Banner';
import {translate} from '@/i18n';
import {formatLongDay, getLocalDate} from '@/i18n/dates';

/** Says what a pending or disputed match is waiting for. */
export function ReviewNotice({
  match,
  profileId,
}: {
  match: DisplayedMatch;
  profileId: string;
}): ReactNode {
  if (match.status === 'disputed') {
    const sentences = [
      translate(
        match.createdBy === profileId ? 'confirmation.disputedForAuthor' : 'confirmation.disputed',
      ),
      match.disputeReason && translate('confirmation.givenReason', {reason: match.disputeReason}),
    ];
    return <Banner tone="danger" icon={Flag} message={sentences.filter(Boolean).join('\n')} />;
  }
  if (match.status !== 'pending' || !match.reviewEndsAt) {
    return null;
  }
  const key = isAuthorOpponent(match, profileId) ? 'confirmation.question' : 'confirmation.waiting';
  return (
    <Banner
      tone="warning"
      icon={Clock}
      message={translate(key, {date: formatLongDay(getLocalDate(match.reviewEndsAt))})}
    />
  );
}
