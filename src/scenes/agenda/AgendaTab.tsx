import {hasPermission, type Group} from '@tramline/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import type {ReactNode} from 'react';
import {EmptyState} from '@/components/EmptyState/EmptyState';
import {Column} from '@/components/Layout/Layout';
import {ScrollContent} from '@/components/Screen/ScrollContent';
import {Skeleton, SkeletonGroup} from '@/components/Skeleton/Skeleton';
import {useGetCourtsQuery} from '@/data/endpoints/courts';
import {translate} from '@/i18n';
import {useAppNavigation} from '../routes';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {useQueryState} from '../shared/useQueryState';
import {Agenda} from './Agenda';
import {SlotSkeletons} from './timeline/EmptySlots';

const SKELETON = (
  <SkeletonGroup>
    <Skeleton height={24} width={140} />
    <Skeleton height={56} />
    <Skeleton height={36} width="75%" />
    <SlotSkeletons />
  </SkeletonGroup>
);

interface AgendaTabProps {
  group: Group;
  /** The fixture that the next booking is for. */
  fixtureId?: string;
}

function EmptyAgenda({group}: {group: Group}): ReactNode {
  const navigation = useAppNavigation();
  const isCourtManager = hasPermission(group, 'manage_courts');
  const addAction = {
    label: translate('courts.addCourt'),
    onPress: () => navigation.navigate('CourtForm', {groupId: group.id}),
  };
  return (
    <EmptyState
      icon={Calendar}
      title={translate('agenda.noCourtsTitle')}
      message={translate(isCourtManager ? 'courts.emptyMessage' : 'agenda.noCourtsMessage')}
      action={isCourtManager ? addAction : undefined}
    />
  );
}

export function AgendaTab({group, fixtureId}: AgendaTabProps): ReactNode {
  const courtsState = useQueryState(useGetCourtsQuery(group.id));

  return (
    <Column isFlexible>
      <OfflineBanner message={translate('agenda.offline')} />
      <QueryContent state={courtsState} skeleton={SKELETON}>
        {({items, groupNow}) => {
          const courts = items.filter(court => court.active);
          return courts.length > 0 ? (
            <Agenda group={group} courts={courts} groupNow={groupNow} fixtureId={fixtureId} />
          ) : (
            <ScrollContent onRefresh={courtsState.refresh}>
              <EmptyAgenda group={group} />
            </ScrollContent>
          );
        }}
      </QueryContent>
    </Column>
  );
}
