export function createFakeLinks() {
  const listeners = new Set<(url: string) => void>();
  return {
    subscribe(listener: (url: string) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    share: jest.fn(async (_message: string) => {}),
    openUrl: (url: string) => listeners.forEach((listener) => listener(url)),
  };
}
