import type {Side} from '@tramline/domain';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {Row} from '@/components/Layout/Layout';
import type {Option} from '@/components/OptionList/OptionList';
import {OptionSheet} from '@/components/Sheet/OptionSheet';
import {useSheet} from '@/components/Sheet/useSheet';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import type {ScoreEntry} from './score/useScoreEntry';
import {useStyles} from './styles';

export function RetirementRow({entry}: {entry: ScoreEntry}): ReactNode {
  const styles = useStyles();
  const sheet = useSheet();
  const {retiredSide} = entry.draft;
  const options: Option<Side | null>[] = [
    {value: 2, label: translate('matchForm.opponentRetired')},
    {value: 1, label: translate('matchForm.ownSideRetired')},
    {value: null, label: translate('matchForm.nobodyRetired')},
  ];
  const selectedOption = options.find(option => retiredSide && option.value === retiredSide);

  return (
    <Row style={styles.retirement}>
      <Text variant="caption" color="textMuted">
        {translate(retiredSide ? 'matchForm.retirementHint' : 'matchForm.typeHint')}
      </Text>
      <Button
        variant="link"
        size="small"
        icon={Flag}
        label={selectedOption?.label ?? translate('matchForm.playerRetired')}
        onPress={sheet.open}
      />
      <OptionSheet
        controller={sheet}
        label={translate('matchForm.whoRetired')}
        options={options}
        value={retiredSide}
        onChange={value => entry.dispatch({type: 'retirementChanged', retiredSide: value})}
      />
    </Row>
  );
}
