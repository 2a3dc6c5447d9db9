import {findProfileSide, formatScore, getAuthor} from '@tramline/domain';
import Clock from 'lucide-react-native/icons/clock';
import {useGetMatchesToConfirmQuery} from '@/data/endpoints/confirmation';
import {useOfflineData, useProfile} from '@/data/hooks';
import {translate} from '@/i18n';
import {preventScoreBreaks} from '@/i18n/lineBreaks';
import {useOpenMatch} from '../../shared/useOpenMatch';
import {useRefreshOnFocus} from '../../shared/useRefreshOnFocus';
import type {Shortcut} from './types';

export function useConfirmationShortcut(): Shortcut | null {
  useRefreshOnFocus(useGetMatchesToConfirmQuery());
  const openMatch = useOpenMatch();
  const profileId = useProfile().id;
  const matches = useOfflineData('getMatchesToConfirm')?.items ?? [];
  const [match] = matches;
  if (!match) {
    return null;
  }
  return {
    icon: Clock,
    tone: 'warning',
    title: translate('confirmation.resultsToConfirm', {count: matches.length}),
    subtitle: translate('confirmation.loggedScore', {
      name: getAuthor(match).displayName,
      score: preventScoreBreaks(formatScore(match, findProfileSide(match, profileId)!)),
    }),
    onPress: () => openMatch(match.id),
  };
}
