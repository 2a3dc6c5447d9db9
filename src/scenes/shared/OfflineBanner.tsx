import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {Banner} from '@/components/Banner/Banner';
import {ScreenToolbar} from '@/components/Screen/Screen';
import {useAppSelector, useIsOnline} from '@/data/hooks';
import {selectWaitingEntries} from '@/data/match-queue/selectors';
import {translate} from '@/i18n';

/** Goes below a screen's header. `message` says which of the screen's actions need a connection. */
export function OfflineBanner({message}: {message?: string}): ReactNode {
  const isOnline = useIsOnline();
  const count = useAppSelector(selectWaitingEntries).length;
  if (isOnline) {
    return null;
  }
  const defaultMessage =
    count > 0 ? translate('common.offlineWithMatches', {count}) : translate('common.offline');
  return (
    <ScreenToolbar>
      <Banner tone="info" icon={WifiOff} message={message ?? defaultMessage} />
    </ScreenToolbar>
  );
}
