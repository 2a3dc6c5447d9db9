import type {RegisteredPlayer} from '@tramline/domain';
import type {ReactNode} from 'react';
import {OptionSheet} from '@/components/Sheet/OptionSheet';
import type {SheetController} from '@/components/Sheet/useSheet';
import {translate} from '@/i18n';
import {formatDivision} from '@/i18n/seasonText';
import type {Assignment} from './useAssignment';

interface MovePlayerSheetProps {
  assignment: Assignment;
  maxDivisionSize: number;
  controller: SheetController<RegisteredPlayer>;
}

/** The alternative to dragging. */
export function MovePlayerSheet({
  assignment,
  maxDivisionSize,
  controller,
}: MovePlayerSheetProps): ReactNode {
  const {profileId = '', displayName = ''} = controller.payload ?? {};
  const divisionIndex = assignment.divisions.findIndex(profileIds =>
    profileIds.includes(profileId),
  );
  const divisionOptions = assignment.divisions.map(({length}, index) => ({
    value: index,
    label: formatDivision(index + 1),
    description: translate('seasonForm.divisionSize', {count: length, max: maxDivisionSize}),
  }));

  return (
    <OptionSheet<number | null>
      controller={controller}
      label={translate('seasonForm.movePlayer', {name: displayName})}
      options={[...divisionOptions, {value: null, label: translate('seasonForm.notPlaying')}]}
      value={divisionIndex >= 0 ? divisionIndex : null}
      onChange={index => assignment.movePlayer(profileId, index)}
    />
  );
}
