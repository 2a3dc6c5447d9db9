import {getSetKind, SIDES, type Side} from '@tramline/domain';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/Card/Card';
import {Column, Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import {Touchable} from '@/components/Touchable/Touchable';
import {translate} from '@/i18n';
import {describePlayer} from '@/i18n/matchText';
import {formatLevel} from '@/i18n/numbers';
import {getPositionSide, POSITIONS} from './lineup/lineup';
import {EmptySlot, FilledSlot} from './lineup/PlayerSlot';
import {getPrimaryPart, listVisibleSetIndexes} from './score/scoreDraft';
import {ScoreInput} from './score/ScoreInput';
import {useStyles} from './styles';
import type {MatchFormViewModel} from './useMatchFormViewModel';

/** With more sets than this, the names move above the boxes. */
const MAX_INLINE_SET_COUNT = 3;

function SidePlayers({viewModel, side}: {viewModel: MatchFormViewModel; side: Side}): ReactNode {
  const {format, lineup, ownPlayer} = viewModel.lineupEntry;
  const isCompact = format === 'doubles';
  const positions = POSITIONS[format].filter(position => getPositionSide(position) === side);
  return (
    <>
      {side === 1 && (
        <FilledSlot
          player={ownPlayer}
          isCompact={isCompact}
          caption={translate('matchForm.you', {level: formatLevel(ownPlayer.level!)})}
        />
      )}
      {positions.map(position => {
        const player = lineup[position];
        const addLabel = translate(`matchForm.positions.${position}.add`);
        return (
          <Touchable
            key={position}
            aria-label={
              player ? translate('matchForm.changePlayer', {name: player.displayName}) : addLabel
            }
            onPress={() => viewModel.playerSheet.open(position)}>
            {player ? (
              <FilledSlot player={player} isCompact={isCompact} caption={describePlayer(player)} />
            ) : (
              <EmptySlot
                label={addLabel}
                isCompact={isCompact}
                isInvalid={viewModel.hasTriedToSave}
              />
            )}
          </Touchable>
        );
      })}
    </>
  );
}

export function ScoreGrid({viewModel}: {viewModel: MatchFormViewModel}): ReactNode {
  const styles = useStyles();
  const {scoreEntry, lineupEntry} = viewModel;
  const columns = listVisibleSetIndexes(scoreEntry.draft).map(setIndex => ({
    setIndex,
    part: getPrimaryPart(getSetKind(scoreEntry.draft.scoring, setIndex)),
  }));
  const isStacked = columns.length > MAX_INLINE_SET_COUNT;
  const hasDivider = isStacked || lineupEntry.format === 'doubles';

  const columnLabels = (
    <Row style={styles.columns}>
      {columns.map(({setIndex, part}) => (
        <Text
          key={setIndex}
          allowFontScaling={false}
          variant="overline"
          color="textMuted"
          isCentered
          style={styles.columnLabel}>
          {translate(`matchForm.column.${part}`, {set: setIndex + 1})}
        </Text>
      ))}
    </Row>
  );

  return (
    <Card>
      {!isStacked && (
        <Row>
          <Column isFlexible>
            <Text variant="overline" color="textMuted">
              {translate('match.players')}
            </Text>
          </Column>
          {columnLabels}
        </Row>
      )}
      {SIDES.map(side => (
        <View
          key={side}
          style={[
            isStacked ? styles.stackedSide : styles.inlineSide,
            side === 2 && hasDivider && styles.dividedSide,
          ]}>
          <Column isFlexible={!isStacked}>
            <SidePlayers viewModel={viewModel} side={side} />
          </Column>
          {isStacked && side === 1 && columnLabels}
          <Row style={styles.columns}>
            {columns.map(column => (
              <ScoreInput key={column.setIndex} entry={scoreEntry} box={{...column, side}} />
            ))}
          </Row>
        </View>
      ))}
    </Card>
  );
}
