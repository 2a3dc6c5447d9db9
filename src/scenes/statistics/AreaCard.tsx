import {countResults, MIN_AREA_RESULT_COUNT, type Statistics} from '@tramline/domain';
import Target from 'lucide-react-native/icons/target';
import type {ReactNode} from 'react';
import {Card} from '@/components/Card/Card';
import {IconTile} from '@/components/IconTile/IconTile';
import {Column, Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {formatRate} from '@/i18n/numbers';

function describeArea({areaToImprove: area, winRate}: Statistics): {
  title: string;
  evidence: string;
} {
  if (!area) {
    return {
      title: translate('statistics.area.moreNeeded'),
      evidence: translate('statistics.area.moreNeededHint', {resultCount: MIN_AREA_RESULT_COUNT}),
    };
  }
  const name = area.category === 'headToHead' ? area.opponent.displayName : undefined;
  return {
    title: translate(`statistics.area.name.${area.category}`, {name}),
    evidence: translate('statistics.area.evidence', {
      wins: area.wins,
      resultCount: countResults(area),
      overallRate: formatRate(winRate),
    }),
  };
}

export function AreaCard({statistics}: {statistics: Statistics}): ReactNode {
  const {title, evidence} = describeArea(statistics);
  return (
    <Card accessible>
      <Row gap="md">
        <IconTile icon={Target} tone={statistics.areaToImprove ? 'danger' : 'neutral'} />
        <Column isFlexible>
          <Text variant="overline" color="textMuted">
            {translate('statistics.area.title')}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {evidence}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
