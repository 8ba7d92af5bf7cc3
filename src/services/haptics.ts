export interface Haptics {
  signalSuccess: () => void;
  signalError: () => void;
}
