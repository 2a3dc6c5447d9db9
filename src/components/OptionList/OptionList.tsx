import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {Icon} from '../Icon/Icon';
import {ListGroup} from '../ListGroup/ListGroup';
import {ListRow} from '../ListRow/ListRow';
import {Touchable} from '../Touchable/Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface OptionProps<Value> {
  /** Names the group of options for screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionList<Value>({
  label,
  options,
  value,
  onChange,
}: OptionProps<Value>): ReactNode {
  return (
    <ListGroup role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}>
            <ListRow
              title={option.label}
              subtitle={option.description}
              trailing={
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  color={isSelected ? 'primaryText' : 'textMuted'}
                  size={22}
                />
              }
            />
          </Touchable>
        );
      })}
    </ListGroup>
  );
}
