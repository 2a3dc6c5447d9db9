import type {Court} from '@tramline/domain';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {EmptyState} from '@/components/EmptyState/EmptyState';
import {Header} from '@/components/Header/Header';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {Screen} from '@/components/Screen/Screen';
import {ScrollContent} from '@/components/Screen/ScrollContent';
import {ListSkeleton} from '@/components/Skeleton/Skeleton';
import {SurfaceTile} from '@/components/SurfaceMark/SurfaceMark';
import {translate} from '@/i18n';
import {formatOpeningHours} from '@/i18n/reservationText';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {useCourtsViewModel} from './useCourtsViewModel';

function describeCourt(court: Court): string {
  const availability = court.active ? formatOpeningHours(court) : translate('courts.inactive');
  return `${translate(`courts.surfaces.${court.surface}`)} · ${availability}`;
}

export function CourtsScene(): ReactNode {
  const {courtsState, addCourt, openCourt, goBack} = useCourtsViewModel();
  const addAction = {label: translate('courts.addCourt'), onPress: addCourt};

  return (
    <Screen>
      <Header title={translate('courts.title')} onBack={goBack} />
      <OfflineBanner message={translate('common.offlineActions')} />
      <QueryContent state={courtsState} skeleton={<ListSkeleton rowCount={3} />}>
        {({items: courts}) => (
          <ScrollContent onRefresh={courtsState.refresh}>
            <ListGroup>
              {courts.map(court => (
                <ListRow
                  key={court.id}
                  leading={<SurfaceTile surface={court.surface} />}
                  title={court.name}
                  titleColor={court.active ? 'text' : 'textMuted'}
                  subtitle={describeCourt(court)}
                  onPress={() => openCourt(court.id)}
                />
              ))}
            </ListGroup>
            {courts.length > 0 ? (
              <Button icon={Plus} {...addAction} />
            ) : (
              <EmptyState
                icon={Plus}
                title={translate('courts.emptyTitle')}
                message={translate('courts.emptyMessage')}
                action={addAction}
              />
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
