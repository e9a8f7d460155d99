import { once } from "node:events";
import { createServer } from "node:http";
import { text as readText } from "node:stream/consumers";
import { Server as SocketServer } from "socket.io";

/** Thrown by a response handler to respond with the API's error body. */
export class ApiError extends Error {
  constructor(status, code, details = {}) {
    super(code);
    this.status = status;
    this.body = { error: { code, message: code, details } };
  }
}

/** A real HTTP and Socket.IO server on loopback, whose responses and events a test scripts. */
export async function startScriptedServer() {
  const responses = new Map();
  const requests = [];
  const receivedEvents = [];
  const handshakeErrors = [];
  let isAcknowledging = true;

  async function resolveResponse(request) {
    if (!responses.has(request.route)) throw new ApiError(404, "not_found");
    const response = responses.get(request.route);
    return {
      status: 200,
      body: typeof response === "function" ? await response(request) : response,
    };
  }

  const httpServer = createServer(async (incoming, outgoing) => {
    const [path, query] = incoming.url.split("?");
    const isJson = incoming.headers["content-type"] === "application/json";
    const request = {
      route: `${incoming.method} ${path}`,
      query: Object.fromEntries(new URLSearchParams(query)),
      headers: incoming.headers,
      body: isJson ? JSON.parse(await readText(incoming)) : undefined,
    };
    requests.push(request);
    const { status = 500, body } = await resolveResponse(request).catch((error) => error);
    outgoing.writeHead(status, {
      "Content-Type": "application/json",
      "X-Server-Time": new Date().toISOString(),
    });
    outgoing.end(JSON.stringify(body));
  });

  const socketServer = new SocketServer(httpServer);
  socketServer.use((_socket, next) => next(handshakeErrors.shift()));
  socketServer.on("connection", (socket) =>
    socket.onAny((name, payload, acknowledge) => {
      receivedEvents.push({ name, payload });
      if (isAcknowledging) acknowledge?.({});
    }),
  );
  await once(httpServer.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    receivedEvents,
    /** Responds to `route`, such as "GET /me", with a JSON value or a function of the request. */
    setResponse: (route, response) => responses.set(route, response),
    setErrorResponse: (route, status, code, details) =>
      responses.set(route, () => Promise.reject(new ApiError(status, code, details))),
    getRequests: (route) => requests.filter((request) => request.route === route),
    emitEvent: (name, payload) => socketServer.emit(name, payload),
    countSockets: () => socketServer.sockets.sockets.size,
    rejectNextHandshake: (code) => handshakeErrors.push(new Error(code)),
    withholdAcknowledgements: () => (isAcknowledging = false),
    /** Breaks each socket's transport, as a lost signal does. */
    dropSockets: () => socketServer.sockets.sockets.forEach((socket) => socket.conn.close()),
    dropRequests: () => httpServer.closeAllConnections(),
    async stop() {
      const closing = socketServer.close();
      httpServer.closeAllConnections();
      await closing;
    },
  };
}
