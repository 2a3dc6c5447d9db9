import {
  computeWinningTiebreakPoints,
  getSetKind,
  listWinningGames,
  SIDES,
  TARGET_TIEBREAK_POINTS,
  type SetKind,
  type Side,
} from '@tramline/domain';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/Card/Card';
import {Field} from '@/components/Field/Field';
import {Column, Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import {Touchable} from '@/components/Touchable/Touchable';
import {translate} from '@/i18n';
import {
  getGamesState,
  getPrimaryPart,
  getSetDraft,
  hasTiebreak,
  type ScoreCursor,
  type SetPart,
} from './scoreDraft';
import {ScoreInput} from './ScoreInput';
import {useStyles} from './styles';
import type {ScoreEntry} from './useScoreEntry';

const MAX_BUTTONS_PER_ROW = 7;
const WRAPPED_BUTTONS_PER_ROW = 5;

interface ScorePickerProps {
  entry: ScoreEntry;
  cursor: ScoreCursor;
}

/** Lists the usual results as [winner, loser]. Longer tiebreaks are typed. */
function listResults(kind: SetKind, part: SetPart): [number, number][] {
  if (part === 'games') {
    return listWinningGames(kind);
  }
  return Array.from({length: TARGET_TIEBREAK_POINTS[kind]}, (_, loserPoints) => [
    computeWinningTiebreakPoints(kind, loserPoints),
    loserPoints,
  ]);
}

function ScoreButtons({
  entry,
  cursor: {setIndex, part},
  winnerSide,
}: ScorePickerProps & {winnerSide: Side}): ReactNode {
  const styles = useStyles();
  const currentValues = getSetDraft(entry.draft, setIndex)[part];
  const results = listResults(getSetKind(entry.draft.scoring, setIndex), part);
  const columnCount =
    results.length > MAX_BUTTONS_PER_ROW ? WRAPPED_BUTTONS_PER_ROW : results.length;

  return (
    <View style={styles.buttonGrid}>
      {results.map(([high, low]) => {
        const values = winnerSide === 1 ? {1: high, 2: low} : {1: low, 2: high};
        const isSelected = values[1] === currentValues[1] && values[2] === currentValues[2];
        return (
          <Touchable
            key={low}
            aria-selected={isSelected}
            onPress={() => entry.dispatch({type: 'scorePicked', setIndex, part, values})}
            style={[styles.buttonCell, {width: `${Math.floor(10_000 / columnCount) / 100}%`}]}>
            <View style={[styles.button, isSelected && styles.selectedButton]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'background' : 'text'}
                maxFontSizeMultiplier={1.2}>
                {`${values[1]}–${values[2]}`}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

function TiebreakCard({entry, cursor: {setIndex}}: ScorePickerProps): ReactNode {
  return (
    <Card>
      <Row>
        <Column isFlexible>
          <Text variant="bodyStrong">
            {translate('matchForm.tiebreakTitle', {set: setIndex + 1})}
          </Text>
          <Text variant="caption" color="textMuted">
            {translate('matchForm.tiebreakRule')}
          </Text>
        </Column>
        <ScoreInput entry={entry} box={{setIndex, part: 'points', side: 1}} />
        <Text color="textMuted">–</Text>
        <ScoreInput entry={entry} box={{setIndex, part: 'points', side: 2}} />
      </Row>
    </Card>
  );
}

/** One-tap results for the set or tiebreak at the cursor. */
export function ScorePicker({entry, cursor}: ScorePickerProps): ReactNode {
  const kind = getSetKind(entry.draft.scoring, cursor.setIndex);
  const set = getSetDraft(entry.draft, cursor.setIndex);
  const isPrimaryPart = cursor.part === getPrimaryPart(kind);

  return (
    <>
      {hasTiebreak(entry.draft, cursor.setIndex) && <TiebreakCard entry={entry} cursor={cursor} />}
      {isPrimaryPart &&
        SIDES.map(side => (
          <Field
            key={side}
            label={translate(`matchForm.pick.${cursor.part}.${side === 1 ? 'won' : 'lost'}`, {
              set: cursor.setIndex + 1,
            })}>
            <ScoreButtons entry={entry} cursor={cursor} winnerSide={side} />
          </Field>
        ))}
      {!isPrimaryPart && getGamesState(set, kind) === 'wonOnTiebreak' && (
        <Field label={translate('matchForm.tiebreakPoints')}>
          <ScoreButtons
            entry={entry}
            cursor={cursor}
            winnerSide={set.games[1]! > set.games[2]! ? 1 : 2}
          />
        </Field>
      )}
    </>
  );
}
