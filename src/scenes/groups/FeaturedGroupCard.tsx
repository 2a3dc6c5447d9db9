import type {Group} from '@tramline/domain';
import type {ReactNode} from 'react';
import {AccessBadge} from '@/components/AccessBadge/AccessBadge';
import {GroupCard} from '@/components/GroupCard/GroupCard';
import {Column, Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import {Touchable} from '@/components/Touchable/Touchable';
import {useGetRankingQuery} from '@/data/endpoints/groups';
import {useProfile} from '@/data/hooks';
import {useOwnDivision} from '@/data/seasonHooks';
import {translate} from '@/i18n';
import {formatOrdinal} from '@/i18n/numbers';
import type {ColorName} from '@/theme';
import {useRefreshOnFocus} from '../shared/useRefreshOnFocus';
import {styles} from './styles';

interface FigureProps {
  label: string;
  /** Absent while unknown. */
  value?: string | number;
  color?: ColorName;
}

function Figure({label, value = '—', color = 'onCourt'}: FigureProps): ReactNode {
  return (
    <Column>
      <Text variant="stat" color={color}>
        {value}
      </Text>
      <Text variant="caption" color="onCourtMuted">
        {label}
      </Text>
    </Column>
  );
}

export function FeaturedGroupCard({
  group,
  onPress,
}: {
  group: Group;
  onPress: () => void;
}): ReactNode {
  const profileId = useProfile().id;
  const division = useOwnDivision(group.id);
  const rankingQuery = useGetRankingQuery(group.id);
  const ownEntry = rankingQuery.currentData?.items.find(
    ({player}) => player.profileId === profileId,
  );
  useRefreshOnFocus(rankingQuery);

  return (
    <Touchable onPress={onPress}>
      <GroupCard group={group} badge={<AccessBadge access={group} />}>
        <Row gap="xl" style={styles.figures}>
          <Figure
            label={translate('groups.tabs.ranking')}
            value={ownEntry?.points ? formatOrdinal(ownEntry.rank) : undefined}
          />
          {division ? (
            <Figure label={translate('groups.division')} value={division.rank} />
          ) : (
            <Figure label={translate('groups.points')} value={ownEntry?.points} />
          )}
          {group.requestCount > 0 && (
            <Figure
              color="primary"
              label={translate('groups.requestCount', {count: group.requestCount})}
              value={group.requestCount}
            />
          )}
        </Row>
      </GroupCard>
    </Touchable>
  );
}
