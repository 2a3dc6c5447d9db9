import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {PropsWithChildren, ReactNode} from 'react';
import {Icon} from '../Icon/Icon';
import {Column, Row} from '../Layout/Layout';
import {Text} from '../Text/Text';

interface FieldProps extends PropsWithChildren {
  label: string;
  hint?: string;
  /** Shown instead of `hint`. */
  error?: string;
}

/** A labelled control, with its hint or error below it. */
export function Field({label, hint, error, children}: FieldProps): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      {children}
      {!!error && (
        <Row accessible role="alert" aria-live="polite">
          <Icon icon={CircleAlert} color="danger" size={15} />
          <Column isFlexible>
            <Text variant="caption" color="danger">
              {error}
            </Text>
          </Column>
        </Row>
      )}
      {!!hint && !error && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
