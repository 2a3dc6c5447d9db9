import {zodResolver} from '@hookform/resolvers/zod';
import {
  blockInputSchema,
  validateBlockLength,
  type BlockInput,
  type Reservation,
} from '@tramline/domain';
import {useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {v4 as generateUuid} from 'uuid';
import {useSheet, type SheetController} from '@/components/Sheet/useSheet';
import {showErrorToast, showSuccessToast} from '@/components/Toast/Toast';
import {convertToRequestError} from '@/data/api';
import {useCreateBlockMutation, useLazyGetBlockConflictsQuery} from '@/data/endpoints/reservations';
import {useIsOnline} from '@/data/hooks';
import {translate, translateError} from '@/i18n';
import {useRouteParams} from '../routes';
import {useFormExit, type FormExit} from '../shared/useFormExit';
import {useSubmit, type Submission} from '../shared/useSubmit';

export interface BlockFormViewModel extends Submission<[cancelledBookings: Reservation[]]> {
  control: Control<BlockInput>;
  courtName: string;
  today: string;
  values: BlockInput;
  periodError: string | undefined;
  isOnline: boolean;
  /** Its payload is the bookings under the block. */
  conflictSheet: SheetController<Reservation[]>;
  exit: FormExit;
  setReason: (reason: string) => void;
  setDate: (name: 'startsOn' | 'endsOn', date: string) => void;
}

export function useBlockFormViewModel(): BlockFormViewModel {
  const {court, today, startsOn, startTime} = useRouteParams<'BlockForm'>();
  const [id] = useState(() => generateUuid());
  const [createBlock] = useCreateBlockMutation();
  const [getBlockConflicts] = useLazyGetBlockConflictsQuery();
  const conflictSheet = useSheet<Reservation[]>();
  const {control, handleSubmit, formState, watch, setValue} = useForm<BlockInput>({
    resolver: zodResolver(blockInputSchema),
    defaultValues: {reason: '', startsOn, startTime, endsOn: startsOn, endTime: court.closingTime},
  });
  const exit = useFormExit(formState.isDirty);
  const values = watch();
  const [periodViolation] = validateBlockLength(values);

  /** The server refuses a block until `cancelledBookings` has every booking under it. */
  async function saveBlock(
    {reason, ...period}: BlockInput,
    cancelledBookings: Reservation[],
  ): Promise<void> {
    const target = {...period, courtId: court.id};
    const cancelReservationIds = cancelledBookings.map(booking => booking.id);
    try {
      await createBlock({...target, id, reason, cancelReservationIds}).unwrap();
    } catch (error) {
      if (convertToRequestError(error).code !== 'block_conflicts_changed') {
        throw error;
      }
      const {items} = await getBlockConflicts(target).unwrap();
      if (conflictSheet.isOpen) {
        showErrorToast(translate('errors.block_conflicts_changed'));
      }
      return conflictSheet.open(items);
    }
    await conflictSheet.close();
    exit.closeForm();
    showSuccessToast(translate('courts.blocked', {name: court.name}));
  }

  return {
    ...useSubmit((cancelledBookings: Reservation[]) =>
      handleSubmit(input => saveBlock(input, cancelledBookings))(),
    ),
    control,
    courtName: court.name,
    today,
    values,
    periodError: periodViolation && translateError(periodViolation),
    isOnline: useIsOnline(),
    conflictSheet,
    exit,
    setReason: reason => setValue('reason', reason, {shouldDirty: true, shouldValidate: true}),
    setDate(name, date) {
      setValue(name, date, {shouldDirty: true});
      if (date > values.endsOn) {
        setValue('endsOn', date);
      }
    },
  };
}
