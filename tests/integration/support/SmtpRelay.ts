import { once } from "node:events";
import net from "node:net";
import readline from "node:readline";

/** A loopback SMTP server that accepts every message, and that can stop and start on one port. */
export class SmtpRelay {
  readonly url: string;
  private readonly port: number;
  private readonly server = net.createServer((socket) => this.serveConnection(socket));
  private readonly sockets = new Set<net.Socket>();
  private readonly messages: string[] = [];

  constructor(port: number) {
    this.port = port;
    this.url = `smtp://127.0.0.1:${port}`;
  }

  async start(): Promise<void> {
    if (!this.server.listening) await once(this.server.listen(this.port, "127.0.0.1"), "listening");
  }

  async stop(): Promise<void> {
    for (const socket of this.sockets) socket.destroy();
    await once(this.server.close(), "close");
  }

  getSignInCode(email: string): string {
    const message = this.messages.findLast((text) => text.includes(`To: ${email}`));
    const code = message?.match(/Subject: (\d{6})/)?.[1];
    if (!code) throw new Error(`No sign-in code was mailed to ${email}`);
    return code;
  }

  private serveConnection(socket: net.Socket): void {
    let messageLines: string[] | null = null;
    this.sockets.add(socket);
    socket.write("220 Ready\r\n");
    const lines = readline.createInterface({ input: socket, crlfDelay: Infinity });
    lines.on("error", () => socket.destroy());
    lines.on("line", (line) => {
      if (messageLines && line !== ".") {
        messageLines.push(line);
        return;
      }
      if (messageLines) this.messages.push(messageLines.join("\n"));
      messageLines = line === "DATA" ? [] : null;
      socket.write(messageLines ? "354 Continue\r\n" : "250 OK\r\n");
    });
  }
}
