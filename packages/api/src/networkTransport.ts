import axios from "axios";
import type { Transport } from "./transport";

export const networkTransport: Transport = {
  httpAdapter: axios.getAdapter(axios.defaults.adapter),
  openSocket(url, listeners) {
    const socket = new WebSocket(url);
    socket.onopen = () => listeners.onOpen();
    socket.onmessage = (event) => listeners.onText(String(event.data));
    socket.onclose = () => listeners.onClose();
    return { send: (text) => socket.send(text), close: () => socket.close() };
  },
};
