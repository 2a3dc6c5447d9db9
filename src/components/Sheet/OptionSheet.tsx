import type {ReactNode} from 'react';
import {OptionList, type OptionProps} from '../OptionList/OptionList';
import {Sheet} from './Sheet';
import type {SheetHandle} from './useSheet';

interface OptionSheetProps<Value> extends OptionProps<Value> {
  controller: SheetHandle;
}

export function OptionSheet<Value>({
  controller,
  onChange,
  ...listProps
}: OptionSheetProps<Value>): ReactNode {
  function handleChange(value: Value): void {
    onChange(value);
    controller.close();
  }

  return (
    <Sheet controller={controller} title={listProps.label}>
      <OptionList {...listProps} onChange={handleChange} />
    </Sheet>
  );
}
