import type {PropsWithChildren, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import ActionSheet, {ScrollView} from 'react-native-actions-sheet';
import {translate} from '@/i18n';
import type {ButtonAction} from '../Button/Button';
import {SectionHeader} from '../SectionHeader/SectionHeader';
import {ToastHost} from '../Toast/Toast';
import {useStyles} from './styles';
import type {SheetHandle} from './useSheet';

/** Leaves some of the backdrop to tap. */
const MAX_HEIGHT_FRACTION = 0.85;

interface SheetProps extends PropsWithChildren {
  controller: SheetHandle;
  title?: string;
  action?: ButtonAction;
  /** Stays in place above the scrolling content. */
  toolbar?: ReactNode;
  /** Stays in place below the scrolling content. */
  footer?: ReactNode;
  /** Keeps the height fixed while the content changes, as it does during a search. */
  isTall?: boolean;
}

/** A bottom sheet. Its children are mounted only while it is open. */
export function Sheet({
  controller,
  title,
  action,
  toolbar,
  footer,
  isTall,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const {height} = useWindowDimensions();
  return (
    <ActionSheet
      ref={controller.sheetRef}
      onClose={controller.handleClosed}
      gestureEnabled
      disableElevation
      defaultOverlayOpacity={0.6}
      backdropProps={{role: 'button', 'aria-label': translate('common.dismiss')}}
      containerStyle={[styles.container, isTall && styles.tall]}
      indicatorStyle={styles.indicator}
      // A sheet is a native modal, which would cover the app's own toast.
      ExtraOverlayComponent={<ToastHost />}>
      <View style={[styles.body, {maxHeight: height * MAX_HEIGHT_FRACTION}]}>
        <View style={styles.header}>
          {!!title && <SectionHeader title={title} action={action} />}
          {toolbar}
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </ActionSheet>
  );
}
