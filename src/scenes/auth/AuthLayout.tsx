import type {PropsWithChildren, ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useIsFocused} from '@react-navigation/native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ButtonAction} from '@/components/Button/Button';
import {CourtCard} from '@/components/CourtCard/CourtCard';
import {Column} from '@/components/Layout/Layout';
import {Logo} from '@/components/Logo/Logo';
import {Text} from '@/components/Text/Text';
import {Touchable} from '@/components/Touchable/Touchable';
import {OfflineBanner} from '../shared/OfflineBanner';
import {translate} from '@/i18n';
import {useStyles} from './styles';

/** Keeps the next field and the main button in view above the keyboard. */
const FOCUSED_FIELD_OFFSET = 200;

interface AuthLayoutProps extends PropsWithChildren {
  tagline: string;
  footerPrompt: string;
  footerAction: ButtonAction;
}

export function AuthLayout({
  tagline,
  footerPrompt,
  footerAction,
  children,
}: AuthLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={[styles.content, {paddingBottom: insets.bottom}]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <CourtCard courtWidth={560} style={styles.hero}>
        <Column gap="md" style={{paddingTop: insets.top}}>
          <Logo size={60} />
          <Column gap="xs">
            <Text role="heading" variant="brand" color="onCourt">
              Tramline
            </Text>
            <Text variant="input" color="onCourtMuted" style={styles.tagline}>
              {tagline}
            </Text>
          </Column>
        </Column>
      </CourtCard>
      <OfflineBanner message={translate('common.offlineForm')} />
      <Column gap="lg" style={styles.form}>
        {children}
      </Column>
      <Touchable
        aria-label={footerAction.label}
        onPress={footerAction.onPress}
        style={styles.footer}>
        <Text color="textMuted" isCentered>
          {footerPrompt} <Text variant="bodyStrong">{footerAction.label}</Text>
        </Text>
      </Touchable>
    </KeyboardAwareScrollView>
  );
}
