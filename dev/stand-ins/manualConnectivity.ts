import type {Connectivity} from '@/services/connectivity';

interface ManualConnectivity extends Connectivity {
  isOnline: boolean;
  setOnline(isOnline: boolean): void;
}

export function createManualConnectivity(): ManualConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    isOnline: true,
    setOnline(isOnline) {
      this.isOnline = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(this.isOnline);
      return () => listeners.delete(listener);
    },
  };
}
