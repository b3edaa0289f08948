export interface Haptics {
  notifyWarning(): void;
}
