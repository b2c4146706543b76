/** Returns bytes that are no JPEG, so the real reader rejects them. */
export function createFakeScanFiles() {
  return {
    resizePhoto: jest.fn(async () => ({ uri: 'file:///sheet.jpg', bytes: new Uint8Array(8) })),
  };
}
