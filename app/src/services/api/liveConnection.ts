import { getSession } from '../../store/session';
import { refreshSession } from './authorization';
import { getApiUrl } from './http';

const TOKEN_REJECTED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface LiveListeners {
  onConnectionChange: (isConnected: boolean) => void;
  onTopics: (topics: string[]) => void;
}

/** Keeps a WebSocket to `/live` open until the returned function is called. */
export function openLiveConnection({ onConnectionChange, onTopics }: LiveListeners): () => void {
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function scheduleReconnect(): void {
    // The jitter spreads out a school's phones after a server restart.
    reconnectTimer = setTimeout(connect, reconnectDelayMs * (0.5 + Math.random()));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function connect(): void {
    const session = getSession();
    if (!session) return;
    socket = new WebSocket(getApiUrl('/live').replace(/^http/, 'ws'));
    socket.onopen = () => socket?.send(JSON.stringify({ token: session.tokens.access_token }));
    socket.onmessage = (event) => {
      const { topics }: { topics: string[] } = JSON.parse(event.data);
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      if (topics.length === 0) onConnectionChange(true);
      else onTopics(topics);
    };
    socket.onclose = (event) => {
      onConnectionChange(false);
      // A failed refresh either ends the session or is repeated after the next rejection.
      if (event.code === TOKEN_REJECTED_CLOSE_CODE) refreshSession(session).catch(() => undefined);
      scheduleReconnect();
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
