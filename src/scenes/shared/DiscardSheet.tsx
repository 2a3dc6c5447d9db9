import type {ReactNode} from 'react';
import {ConfirmSheet} from '@/components/Sheet/ConfirmSheet';
import {translate} from '@/i18n';
import type {FormExit} from './useFormExit';

export function DiscardSheet({exit}: {exit: FormExit}): ReactNode {
  return (
    <ConfirmSheet
      controller={exit.discardSheet}
      title={translate('common.discardTitle')}
      message={translate('common.discardMessage')}
      confirmLabel={translate('common.discard')}
      cancelLabel={translate('common.keepEditing')}
      onConfirm={exit.confirmDiscard}
    />
  );
}
