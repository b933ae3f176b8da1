import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';

const matches = (pattern, line) => (typeof pattern === 'string' ? line.startsWith(pattern) : pattern.test(line));

/**
 * One device's way to the server, with the switches that break it.
 * A `pattern` is a RegExp or the start of a line such as "POST /time-entries".
 */
export async function startNetwork(serverUrl) {
  let faults = [];
  const network = {
    url: '',
    /** Nothing gets through. */
    offline: false,
    /** Only the browser build's own files get through. */
    apiDown: false,
    /** Every request that reached the server. */
    requests: [],
    /** Answers in the server's place, without asking it. */
    refuse(pattern, status, body, times = Infinity) {
      faults.push({ pattern, times, status, body });
    },
    /** Refuses every token, the refresh token too, until the next sign-in. */
    expireSession() {
      const body = { code: 'unauthorized', message: 'Your session has ended. Sign in again.' };
      faults.push({ pattern: /^\w+ \/(?!app\b|auth\/login)/, times: Infinity, status: 401, body, untilSignIn: true });
    },
    /** The server handles the request, and the connection drops before its reply. */
    loseReply(pattern, times = 1) {
      faults.push({ pattern, times });
    },
    heal() {
      faults = [];
      network.offline = network.apiDown = false;
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };

  const server = createServer((request, response) => {
    const line = `${request.method} ${request.url}`;
    if (network.offline || (network.apiDown && !line.startsWith('GET /app'))) return response.destroy();
    if (line === 'POST /auth/login') faults = faults.filter((fault) => !fault.untilSignIn);

    const fault = faults.find(({ pattern, times }) => times > 0 && matches(pattern, line));
    if (fault) fault.times -= 1;
    // On a reused connection, a browser would repeat a dropped request by itself.
    const closing = { connection: 'close' };
    if (fault?.status) {
      const reply = () =>
        response
          .writeHead(fault.status, { ...closing, 'content-type': 'application/json' })
          .end(JSON.stringify(fault.body));
      return request.resume().on('end', reply);
    }

    network.requests.push(line);
    const upstream = forward(
      serverUrl + request.url,
      { method: request.method, headers: request.headers, agent: false },
      (reply) => {
        if (fault) return reply.resume().on('end', () => response.destroy());
        reply.pipe(response.writeHead(reply.statusCode, { ...reply.headers, ...closing }));
      },
    );
    request.pipe(upstream.on('error', () => response.destroy()));
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  network.url = `http://127.0.0.1:${server.address().port}`;
  return network;
}
