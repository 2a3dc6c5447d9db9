import {buildPairings, type SeasonInput} from '@tramline/domain';
import type {ReactNode} from 'react';
import {CourtCard} from '@/components/CourtCard/CourtCard';
import {Column, Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {formatSeasonDates} from '@/i18n/seasonText';

export function SummaryCard({input}: {input: SeasonInput}): ReactNode {
  const totals = [
    {name: 'players', value: input.divisions.flat().length},
    {name: 'divisions', value: input.divisions.length},
    {name: 'fixtures', value: buildPairings(input.divisions).length},
  ] as const;

  return (
    <CourtCard>
      <Column gap="md">
        <Column>
          <Text variant="stat" color="onCourt" numberOfLines={2}>
            {input.name}
          </Text>
          <Text variant="caption" color="onCourtMuted">
            {formatSeasonDates({...input, status: 'draft'})}
          </Text>
        </Column>
        <Row>
          {totals.map(({name, value}) => {
            const label = translate(`seasonForm.totals.${name}`);
            return (
              <Column key={name} accessible aria-label={`${label}: ${value}`} isFlexible>
                <Text variant="title" color="primary">
                  {value}
                </Text>
                <Text variant="caption" color="onCourtMuted">
                  {label}
                </Text>
              </Column>
            );
          })}
        </Row>
      </Column>
    </CourtCard>
  );
}
