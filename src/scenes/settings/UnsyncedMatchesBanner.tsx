import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactNode} from 'react';
import {Banner} from '@/components/Banner/Banner';
import {useAppSelector} from '@/data/hooks';
import {selectOwnEntries} from '@/data/match-queue/selectors';
import {translate, type TranslationKey} from '@/i18n';

/** Shown only while this phone holds matches that the server lacks. The text receives `count`. */
export function UnsyncedMatchesBanner({messageKey}: {messageKey: TranslationKey}): ReactNode {
  const count = useAppSelector(selectOwnEntries).filter(entry => entry.status !== 'synced').length;
  return (
    count > 0 && (
      <Banner tone="warning" icon={CloudUpload} message={translate(messageKey, {count})} />
    )
  );
}
