import {RESULT_KINDS, type Season} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Card} from '@/components/Card/Card';
import {Field} from '@/components/Field/Field';
import {Column, Row} from '@/components/Layout/Layout';
import {Sheet} from '@/components/Sheet/Sheet';
import type {SheetHandle} from '@/components/Sheet/useSheet';
import {StatTile} from '@/components/StatTile/StatTile';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {formatMovementRules} from '@/i18n/seasonText';

const CRITERIA = [
  'points',
  'wins',
  'setDifference',
  'headToHead',
  'gameDifference',
  'seed',
] as const;

export function RulesSheet({
  season,
  controller,
}: {
  season: Season;
  controller: SheetHandle;
}): ReactNode {
  return (
    <Sheet controller={controller} title={translate('barrage.rules.title')}>
      <Column gap="lg">
        <Field
          label={translate('barrage.rules.points')}
          hint={translate('barrage.rules.pointsHint')}>
          <Row>
            {RESULT_KINDS.map(kind => (
              <StatTile
                key={kind}
                label={translate(`barrage.rules.${kind}`)}
                value={String(season[`${kind}Points`])}
              />
            ))}
          </Row>
        </Field>
        <Field label={translate('barrage.rules.order')} hint={translate('barrage.rules.orderHint')}>
          <Card>
            {CRITERIA.map((criterion, index) => (
              <Row key={criterion} accessible gap="md">
                <Text variant="bodyStrong" color="primaryText">
                  {index + 1}
                </Text>
                <Text numberOfLines={2}>{translate(`barrage.rules.criteria.${criterion}`)}</Text>
              </Row>
            ))}
          </Card>
        </Field>
        {season.divisionCount > 1 && (
          <Field label={translate('barrage.rules.movement')}>
            <Text>{formatMovementRules(season)}</Text>
          </Field>
        )}
      </Column>
    </Sheet>
  );
}
