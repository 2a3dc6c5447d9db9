import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useAppSelector} from '@/data/hooks';
import {selectRejectedEntries} from '@/data/match-queue/selectors';
import {translate} from '@/i18n';
import {useOpenMatch} from '../../shared/useOpenMatch';
import type {Shortcut} from './types';

export function useAttentionShortcut(): Shortcut | null {
  const openMatch = useOpenMatch();
  const entries = useAppSelector(selectRejectedEntries);
  const [firstEntry] = entries;
  if (!firstEntry) {
    return null;
  }
  return {
    icon: CircleAlert,
    tone: 'danger',
    title: translate('home.needsAttention', {count: entries.length}),
    subtitle: translate('home.needsAttentionHint'),
    onPress: () => openMatch(firstEntry.match.id),
  };
}
