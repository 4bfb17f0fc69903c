const HEARTBEAT_INTERVAL_MS = 25_000;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Calls `onChange` whenever the wishlist may have changed: on `wishlist:changed`, and each time
 * the socket opens or closes, because no event is delivered while it is down.
 */
export function subscribeToWishlist(shareToken, onChange) {
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  function openSocket() {
    const socket = new WebSocket(`${location.origin.replace("http", "ws")}/v1/socket`);
    const listeners = new AbortController();
    const { signal } = listeners;
    let isAwaitingFrame = true;
    const heartbeat = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);

    function sendFrame(type, data) {
      socket.send(JSON.stringify({ type, data }));
    }

    function sendHeartbeat() {
      if (isAwaitingFrame) {
        scheduleReconnect();
        return;
      }
      isAwaitingFrame = true;
      sendFrame("ping");
    }

    function handleFrame(event) {
      const { type } = JSON.parse(event.data);
      isAwaitingFrame = false;
      if (type === "auth:ok") retryDelayMs = MIN_RETRY_DELAY_MS;
      if (type === "auth:ok" || type === "wishlist:changed") onChange();
    }

    function scheduleReconnect() {
      listeners.abort();
      clearInterval(heartbeat);
      socket.close();
      onChange();
      setTimeout(openSocket, retryDelayMs * (0.5 + Math.random() / 2));
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }

    socket.addEventListener("open", () => sendFrame("auth", { shareToken }), { signal });
    socket.addEventListener("message", handleFrame, { signal });
    socket.addEventListener("close", scheduleReconnect, { signal });
  }

  openSocket();
}
