import {useEffect, useRef, useState, type RefObject} from 'react';
import {Keyboard} from 'react-native';
import type {ActionSheetRef} from 'react-native-actions-sheet';

export interface SheetHandle {
  sheetRef: RefObject<ActionSheetRef | null>;
  /** Resolves once the sheet is off the screen; iOS presents nothing else until then. */
  close: () => Promise<void>;
  handleClosed: () => void;
}

export interface SheetController<Payload = void> extends SheetHandle {
  isOpen: boolean;
  /** The value that was last passed to `open`. */
  payload: Payload | undefined;
  open: (payload: Payload) => void;
}

export function useSheet<Payload = void>(): SheetController<Payload> {
  const sheetRef = useRef<ActionSheetRef>(null);
  const closeListeners = useRef<(() => void)[]>([]);
  const [isOpen, setIsOpen] = useState(false);
  const [payload, setPayload] = useState<Payload>();

  useEffect(() => {
    const listeners = closeListeners.current;
    // The cleanup runs when the sheet has closed, and also when its scene unmounts.
    return isOpen ? () => listeners.splice(0).forEach(listener => listener()) : undefined;
  }, [isOpen]);

  return {
    sheetRef,
    isOpen,
    payload,
    open(nextPayload) {
      Keyboard.dismiss();
      setPayload(nextPayload);
      setIsOpen(true);
      sheetRef.current?.show();
    },
    async close() {
      if (sheetRef.current?.isOpen()) {
        sheetRef.current.hide();
        await new Promise<void>(resolve => closeListeners.current.push(resolve));
      }
    },
    handleClosed: () => setIsOpen(false),
  };
}
