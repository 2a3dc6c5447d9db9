import type {CourtList} from '@tramline/domain';
import {useGetCourtsQuery} from '@/data/endpoints/courts';
import {useAppNavigation, useRouteParams} from '../routes';
import {useQueryState, type QueryState} from '../shared/useQueryState';

interface CourtsViewModel {
  courtsState: QueryState<CourtList>;
  addCourt: () => void;
  openCourt: (courtId: string) => void;
  goBack: () => void;
}

export function useCourtsViewModel(): CourtsViewModel {
  const {groupId} = useRouteParams<'Courts'>();
  const navigation = useAppNavigation();
  return {
    courtsState: useQueryState(useGetCourtsQuery(groupId)),
    addCourt: () => navigation.navigate('CourtForm', {groupId}),
    openCourt: courtId => navigation.navigate('CourtDetail', {groupId, courtId}),
    goBack: navigation.goBack,
  };
}
