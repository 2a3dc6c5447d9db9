import type {RegisteredPlayer} from '@tramline/domain';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner} from '@/components/Banner/Banner';
import {Button} from '@/components/Button/Button';
import {Chip} from '@/components/Chip/Chip';
import {ChipRow} from '@/components/Chip/ChipRow';
import {Screen, ScreenFooter, ScreenToolbar} from '@/components/Screen/Screen';
import {useSheet} from '@/components/Sheet/useSheet';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {DivisionBoard} from './board/DivisionBoard';
import {MovePlayerSheet} from './MovePlayerSheet';
import {PlayerChooserSheet} from './PlayerChooserSheet';
import {StepHeading, type StepProps} from './StepHeading';

export function PlayersStep({viewModel, header}: StepProps): ReactNode {
  const {bottom} = useSafeAreaInsets();
  const {assignment, settings} = viewModel;
  const chooserSheet = useSheet();
  const moveSheet = useSheet<RegisteredPlayer>();
  const [firstError] = viewModel.playerErrors;

  return (
    <Screen>
      {header}
      <ScreenToolbar>
        <StepHeading step="players">
          <Button
            variant="secondary"
            size="small"
            icon={UserCheck}
            label={translate('seasonForm.choosePlayers')}
            onPress={chooserSheet.open}
          />
        </StepHeading>
        <ChipRow>
          {viewModel.source.previousSeason && (
            <Chip
              icon={ArrowUpDown}
              label={translate('seasonForm.seedByMovement')}
              isSelected={assignment.method === 'movement'}
              onPress={() => assignment.seedPlayers('movement')}
            />
          )}
          <Chip
            icon={ArrowDownWideNarrow}
            label={translate('seasonForm.seedByLevel')}
            isSelected={assignment.method === 'level'}
            onPress={() => assignment.seedPlayers('level')}
          />
        </ChipRow>
        <Text variant="caption" color="textMuted">
          {translate('seasonForm.dragHint')}
        </Text>
      </ScreenToolbar>
      <DivisionBoard
        assignment={assignment}
        maxDivisionSize={settings.playersPerDivision}
        onPlayerPress={moveSheet.open}
      />
      <View style={{paddingBottom: bottom}}>
        <ScreenFooter>
          {firstError !== undefined && (
            <Banner tone="danger" icon={CircleAlert} message={firstError} />
          )}
          <Button label={translate('seasonForm.toReview')} onPress={viewModel.submitPlayers} />
        </ScreenFooter>
      </View>
      <PlayerChooserSheet assignment={assignment} controller={chooserSheet} />
      <MovePlayerSheet
        assignment={assignment}
        maxDivisionSize={settings.playersPerDivision}
        controller={moveSheet}
      />
    </Screen>
  );
}
