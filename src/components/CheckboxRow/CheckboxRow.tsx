import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type {ReactNode} from 'react';
import {Icon} from '../Icon/Icon';
import {ListRow} from '../ListRow/ListRow';
import {Touchable} from '../Touchable/Touchable';

interface CheckboxRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A row of a `ListGroup`. The whole row is the checkbox. */
export function CheckboxRow({
  isChecked,
  isDisabled,
  onChange,
  ...rowProps
}: CheckboxRowProps): ReactNode {
  const mark = (
    <Icon
      icon={isChecked ? SquareCheck : Square}
      color={isChecked ? 'primaryText' : 'textMuted'}
      size={22}
    />
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}>
      <ListRow
        {...rowProps}
        titleColor={isDisabled ? 'textMuted' : 'text'}
        trailing={!isDisabled && mark}
      />
    </Touchable>
  );
}
