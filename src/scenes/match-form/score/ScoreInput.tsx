import {useEffect, useRef, type ReactNode} from 'react';
import {TextInput, View} from 'react-native';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {useTheme} from '@/theme';
import {getSetDraft, getSetWinner, hasTiebreak} from './scoreDraft';
import type {ScoreBox} from './scoreReducer';
import {useStyles} from './styles';
import type {ScoreEntry} from './useScoreEntry';

const MAX_DIGITS = {games: 1, points: 2};
/** Two digits still fit the box at this text size. */
const MAX_SCORE_SCALE = 1.2;

export function ScoreInput({
  entry: {draft, messages, dispatch},
  box,
}: {
  entry: ScoreEntry;
  box: ScoreBox;
}): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const inputRef = useRef<TextInput>(null);
  const {setIndex, part, side} = box;
  const set = getSetDraft(draft, setIndex);
  const value = set[part][side];
  const isAtCursor = draft.cursor?.setIndex === setIndex && draft.cursor.part === part;
  const isTyping = isAtCursor && draft.cursor?.typingSide === side;
  const isWon = value !== null && getSetWinner(draft, setIndex) === side;

  useEffect(() => {
    if (isTyping) {
      inputRef.current?.focus();
    } else if (!draft.cursor?.typingSide) {
      inputRef.current?.blur();
    }
  }, [isTyping, draft.cursor?.typingSide]);

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '').slice(-MAX_DIGITS[part]);
    dispatch({type: 'boxTyped', box, value: digits ? Number(digits) : null});
  }

  return (
    <View>
      <TextInput
        ref={inputRef}
        aria-label={translate(`matchForm.box.${part}.${side === 1 ? 'own' : 'opponent'}`, {
          set: setIndex + 1,
        })}
        value={value?.toString() ?? ''}
        inputMode="numeric"
        keyboardAppearance={theme.name}
        maxFontSizeMultiplier={MAX_SCORE_SCALE}
        returnKeyType="done"
        selectTextOnFocus
        onFocus={() => dispatch({type: 'boxFocused', box})}
        onChangeText={handleChangeText}
        style={[
          styles.box,
          isWon && styles.wonBox,
          isAtCursor && (isTyping || value === null) && styles.activeBox,
          messages.invalidSetIndexes.includes(setIndex) && styles.invalidBox,
        ]}
      />
      {part === 'games' && hasTiebreak(draft, setIndex) && (
        <Text
          aria-hidden
          allowFontScaling={false}
          variant="small"
          color={isWon ? 'onPrimary' : 'textMuted'}
          style={styles.superscript}>
          {set.points[side]}
        </Text>
      )}
    </View>
  );
}
