import {
  listSeasonFixtures,
  listUnconfirmedFixtures,
  type Fixture,
  type Season,
} from '@tramline/domain';
import {useState} from 'react';
import {useSheet, type SheetController} from '@/components/Sheet/useSheet';
import {showSuccessToast} from '@/components/Toast/Toast';
import {useCloseSeasonMutation} from '@/data/endpoints/seasons';
import {useIsOnline} from '@/data/hooks';
import {translate} from '@/i18n';
import {useAppNavigation} from '../routes';
import {useSubmit, type Submission} from '../shared/useSubmit';

interface CloseSeasonViewModel extends Submission {
  unconfirmedFixtures: Fixture[];
  openFixtureCount: number;
  /** Whether the organiser has chosen to leave out every result in `unconfirmedFixtures`. */
  isExcluding: boolean;
  showsUnconfirmedError: boolean;
  isOnline: boolean;
  confirmSheet: SheetController;
  setExcluding: (isExcluding: boolean) => void;
  requestConfirmation: () => void;
}

export function useCloseSeasonViewModel(season: Season): CloseSeasonViewModel {
  const navigation = useAppNavigation();
  const confirmSheet = useSheet();
  const [closeSeason] = useCloseSeasonMutation();
  // The choice is kept by id, so that it does not cover a result that arrives after it.
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [hasTriedToClose, setHasTriedToClose] = useState(false);

  const unconfirmedFixtures = listUnconfirmedFixtures(season);
  const canClose = unconfirmedFixtures.every(({id}) => excludedIds.includes(id));
  const isExcluding = canClose && unconfirmedFixtures.length > 0;

  async function sendClosing(): Promise<void> {
    await confirmSheet.close();
    await closeSeason({seasonId: season.id, excludeUnconfirmed: isExcluding}).unwrap();
    navigation.popTo('Barrage', {groupId: season.groupId, seasonId: season.id});
    showSuccessToast(translate('barrage.close.done'));
  }

  return {
    ...useSubmit(sendClosing),
    unconfirmedFixtures,
    openFixtureCount: listSeasonFixtures(season).filter(({status}) => status === 'open').length,
    isExcluding,
    showsUnconfirmedError: hasTriedToClose && !canClose,
    isOnline: useIsOnline(),
    confirmSheet,
    setExcluding: isOn => setExcludedIds(isOn ? unconfirmedFixtures.map(({id}) => id) : []),
    requestConfirmation: () => (canClose ? confirmSheet.open() : setHasTriedToClose(true)),
  };
}
