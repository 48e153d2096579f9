import { createServer, request, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { LOOPBACK, type Ports } from '../ports';

/** A connected client always has a request open, so a session without one for this long is abandoned. */
const IDLE_TIMEOUT_MS = 10_000;

/** Tracks the listen targets of one WebChannel session, and removes them when the session is abandoned. */
class ListenSession {
  private readonly targetIds = new Set<number>();
  private messageCount = 0;
  private openRequestCount = 0;
  private idleTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly database: string | null,
    private readonly channelUrl: string,
  ) {
    this.startIdleTimer();
  }

  recordMessages(requestBody: string): void {
    const params = new URLSearchParams(requestBody);
    this.messageCount = Math.max(this.messageCount, Number(params.get('ofs')) + Number(params.get('count')));
    for (const [key, value] of params) {
      if (!key.endsWith('___data__')) continue;
      const message = JSON.parse(value) as { addTarget?: { targetId: number }; removeTarget?: number };
      if (message.addTarget) this.targetIds.add(message.addTarget.targetId);
      if (message.removeTarget) this.targetIds.delete(message.removeTarget);
    }
  }

  trackResponse(response: ServerResponse): void {
    clearTimeout(this.idleTimer);
    this.openRequestCount++;
    response.on('close', () => {
      if (--this.openRequestCount === 0) this.startIdleTimer();
    });
  }

  async removeTargets(): Promise<void> {
    const targetIds = [...this.targetIds];
    if (targetIds.length === 0) return;
    const body = new URLSearchParams({ count: String(targetIds.length), ofs: String(this.messageCount) });
    targetIds.forEach((targetId, index) =>
      body.set(`req${index}___data__`, JSON.stringify({ database: this.database, removeTarget: targetId })),
    );
    this.targetIds.clear();
    await this.postToChannel('AID=0', body);
  }

  /**
   * When the rules deny a listener, the emulator omits the snapshot marker for the session's other listeners, so a
   * removed member would keep seeing the group. An empty write to `groups` makes it send the marker.
   */
  forceSnapshotAfterDenial(responseChunk: Buffer): void {
    if (!responseChunk.includes('"cause":{"code":7')) return;
    const url = new URL(`/v1/${this.database}/documents/groups/nonexistent`, this.channelUrl);
    fetch(url, { method: 'DELETE', headers: { authorization: 'Bearer owner' } }).catch(() => undefined);
  }

  private startIdleTimer(): void {
    this.idleTimer = setTimeout(async () => {
      await this.removeTargets();
      // Terminating the session makes a client that reconnects later open a new one.
      await this.postToChannel('TYPE=terminate');
    }, IDLE_TIMEOUT_MS).unref();
  }

  /** Ignores a network error, which means that the emulator has stopped. */
  private async postToChannel(query: string, body?: URLSearchParams): Promise<void> {
    const options = { method: 'POST', headers: { connection: 'close' }, body };
    await fetch(`${this.channelUrl}&${query}`, options).catch(() => undefined);
  }
}

/**
 * Forwards the app's requests to the Firestore emulator, and removes the listeners of a client that disconnects.
 * The emulator never removes them, and once a listener's message queue is full, every write takes seconds.
 * See https://github.com/firebase/firebase-tools/issues/3477.
 */
export function startFirestoreProxy(ports: Ports, host: string): Server {
  const emulatorOrigin = `http://${LOOPBACK}:${ports.firestore}`;
  const sessions = new Map<string | null, ListenSession>();

  function registerSession(url: URL, requestBody: string, responseBody: string) {
    const sessionId = /\["c","([^"]+)"/.exec(responseBody)?.[1];
    if (!sessionId) return;
    const query = new URLSearchParams({ VER: '8', RID: '0', SID: sessionId });
    const session = new ListenSession(
      url.searchParams.get('database'),
      `${url.origin}${url.pathname}?${query}`,
    );
    session.recordMessages(requestBody);
    sessions.set(sessionId, session);
  }

  async function forwardRequest(incoming: IncomingMessage, response: ServerResponse) {
    const { pathname, search } = new URL(incoming.url ?? '/', emulatorOrigin);
    const url = Object.assign(new URL(emulatorOrigin), { pathname, search });
    const session = sessions.get(url.searchParams.get('SID'));
    session?.trackResponse(response);
    const body = await text(incoming);
    session?.recordMessages(body);
    if (url.searchParams.get('TYPE') === 'terminate') await session?.removeTargets();

    const upstream = request(
      url,
      { method: incoming.method, headers: incoming.headers, agent: false },
      (upstreamResponse) => {
        if (session) upstreamResponse.on('data', (chunk: Buffer) => session.forceSnapshotAfterDenial(chunk));
        else upstreamResponse.once('data', (chunk) => registerSession(url, body, String(chunk)));
        upstreamResponse.pipe(
          response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers),
        );
      },
    );
    upstream.on('error', () => response.destroy());
    // A POST always completes, because the emulator processes a session's messages strictly in order.
    if (incoming.method === 'GET') response.on('close', () => upstream.destroy());
    upstream.end(body);
  }

  return createServer((incoming, response) =>
    forwardRequest(incoming, response).catch(() => response.destroy()),
  ).listen(ports.firestoreProxy, host);
}
