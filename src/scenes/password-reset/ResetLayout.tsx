import type {PropsWithChildren, ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {Header} from '@/components/Header/Header';
import {Column} from '@/components/Layout/Layout';
import {FormScreen} from '@/components/Screen/FormScreen';
import {useIsOnline} from '@/data/hooks';
import {translate} from '@/i18n';
import {useAppNavigation} from '../routes';
import {OfflineBanner} from '../shared/OfflineBanner';
import type {Submission} from '../shared/useSubmit';

interface ResetLayoutProps extends PropsWithChildren {
  submitLabel: string;
  submission: Submission;
}

export function ResetLayout({submitLabel, submission, children}: ResetLayoutProps): ReactNode {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  return (
    <FormScreen
      header={
        <>
          <Header title={translate('auth.forgot.title')} onBack={navigation.goBack} />
          <OfflineBanner message={translate('common.offlineForm')} />
        </>
      }
      footer={
        <Button
          label={submitLabel}
          isLoading={submission.isSubmitting}
          isDisabled={!isOnline}
          onPress={submission.submit}
        />
      }>
      <Column gap="lg">{children}</Column>
    </FormScreen>
  );
}
