export interface SocketOptions {
  apiBaseUrl: string;
  accessToken: string;
  onOpen(): void;
  onEvent(event: string): void;
  /** `isRefused` means that the server rejected `accessToken`. */
  onClose(isRefused: boolean): void;
}

/** Makes one connection attempt. The returned function closes it without calling `onClose`. */
export type OpenSocket = (options: SocketOptions) => () => void;
