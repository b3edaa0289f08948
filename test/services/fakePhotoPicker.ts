export const TEST_PHOTO = { uri: 'file:///photo.jpg', base64: 'cGhvdG8=', width: 800, height: 600 };

/** Picks TEST_PHOTO until `setResult` gives another result. */
export function createFakePhotoPicker() {
  let result = { status: 'picked', photo: TEST_PHOTO };
  return {
    pickPhoto: async () => result,
    setResult: (nextResult) => void (result = nextResult),
  };
}
