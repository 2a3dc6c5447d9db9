import {LEVEL_TREND_DAYS, type StatisticsSummary} from '@tramline/domain';
import type {ReactNode} from 'react';
import {CourtCard} from '@/components/CourtCard/CourtCard';
import {Row} from '@/components/Layout/Layout';
import {LevelChangeBadge} from '@/components/LevelChangeBadge/LevelChangeBadge';
import {ResultBadge} from '@/components/ResultBadge/ResultBadge';
import {Text} from '@/components/Text/Text';
import {Touchable} from '@/components/Touchable/Touchable';
import {translate} from '@/i18n';
import {formatLevel} from '@/i18n/numbers';
import {styles} from './styles';

interface LevelCardProps {
  summary: StatisticsSummary;
  onPress: () => void;
}

export function LevelCard({summary, onPress}: LevelCardProps): ReactNode {
  const {level, trendStartLevel, recentResults} = summary;
  return (
    <Touchable onPress={onPress}>
      <CourtCard>
        <Text variant="overline" color="onCourtMuted">
          {translate('home.yourLevel')}
        </Text>
        <Row gap="md" style={styles.level}>
          <Text variant="display" color="onCourt">
            {formatLevel(level)}
          </Text>
          {trendStartLevel !== null && (
            <LevelChangeBadge
              levelBefore={trendStartLevel}
              levelAfter={level}
              period={translate('home.trendPeriod', {dayCount: LEVEL_TREND_DAYS})}
            />
          )}
        </Row>
        {recentResults.length === 0 ? (
          <Text variant="caption" color="onCourtMuted">
            {translate('home.levelHint')}
          </Text>
        ) : (
          <Row>
            <Row gap="xs">
              {recentResults.map((result, index) => (
                <ResultBadge key={index} result={result} />
              ))}
            </Row>
            <Text variant="caption" color="onCourtMuted" numberOfLines={1}>
              {translate('home.lastResults', {count: recentResults.length})}
            </Text>
          </Row>
        )}
      </CourtCard>
    </Touchable>
  );
}
