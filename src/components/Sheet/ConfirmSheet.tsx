import type {PropsWithChildren, ReactNode} from 'react';
import {translate} from '@/i18n';
import {Button} from '../Button/Button';
import {Text} from '../Text/Text';
import {Sheet} from './Sheet';
import type {SheetHandle} from './useSheet';

interface ConfirmSheetProps extends PropsWithChildren {
  controller: SheetHandle;
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  confirmVariant?: 'danger' | 'primary';
  cancelLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Closes the sheet itself, so that it can stay open while a request is in flight. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  controller,
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel = translate('common.cancel'),
  isLoading,
  isDisabled,
  onConfirm,
  children,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet
      controller={controller}
      title={title}
      footer={
        <>
          <Button
            variant={confirmVariant}
            label={confirmLabel}
            isLoading={isLoading}
            isDisabled={isDisabled}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={cancelLabel} onPress={controller.close} />
        </>
      }>
      <Text color="textMuted">{message}</Text>
      {children}
    </Sheet>
  );
}
