/** An Expo module rejects with an Error whose `code` names the cause. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
