export function createFakeKeepAwake() {
  let lockCount = 0;
  return {
    acquire() {
      lockCount += 1;
      return () => void (lockCount -= 1);
    },
    isActive: () => lockCount > 0,
  };
}
