import {MATCH_RESULTS, RANKING_POINTS, type RankingEntry} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {Column, Row} from '@/components/Layout/Layout';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {ResultBadge} from '@/components/ResultBadge/ResultBadge';
import {Sheet} from '@/components/Sheet/Sheet';
import {useSheet} from '@/components/Sheet/useSheet';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {formatOrdinal} from '@/i18n/numbers';
import {formatPointCount} from './rankingText';
import {useStyles} from './styles';

export function PointsLegend({ownEntry}: {ownEntry?: RankingEntry}): ReactNode {
  const styles = useStyles();
  const sheet = useSheet();
  const title = translate('groups.ranking.rulesTitle');
  // In a large group, the user's own row can be several screens down.
  const summary = ownEntry?.points
    ? translate('groups.ranking.ownSummary', {
        rank: formatOrdinal(ownEntry.rank),
        points: formatPointCount(ownEntry.points),
      })
    : translate('groups.ranking.noOwnPoints');

  return (
    <Row style={styles.legend}>
      <Column isFlexible>
        <Text variant="label" color="textMuted">
          {summary}
        </Text>
      </Column>
      <Button variant="link" size="small" label={title} onPress={sheet.open} />
      <Sheet
        controller={sheet}
        title={title}
        footer={
          <Button variant="secondary" label={translate('common.done')} onPress={sheet.close} />
        }>
        <ListGroup>
          {MATCH_RESULTS.map(result => (
            <ListRow
              key={result}
              leading={<ResultBadge result={result} />}
              title={translate(`groups.ranking.${result}`)}
              trailing={<Text variant="score">{formatPointCount(RANKING_POINTS[result])}</Text>}
            />
          ))}
        </ListGroup>
        <ListGroup>
          <ListRow
            title={translate('groups.ranking.countedTitle')}
            subtitle={translate('groups.ranking.countedMessage')}
          />
          <ListRow
            title={translate('groups.ranking.tiesTitle')}
            subtitle={translate('groups.ranking.tiesMessage')}
          />
        </ListGroup>
      </Sheet>
    </Row>
  );
}
