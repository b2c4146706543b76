/** Replaces the global WebSocket. It stays silent until a test calls `receive` or `disconnect`. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (!socket) throw new Error('No WebSocket has been opened');
    return socket;
  }

  receive(topics: string[]): void {
    this.onmessage?.({ data: JSON.stringify({ topics }) });
  }

  disconnect(code: number): void {
    this.onclose?.({ code });
  }
}
