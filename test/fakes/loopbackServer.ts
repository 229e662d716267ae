import {once} from 'node:events';
import {createServer, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';

type ReplyHandler = (response: ServerResponse) => void;

/** A string `body` is sent as it is, and any other as JSON. */
export const replyWith =
  (status: number, body: unknown = ''): ReplyHandler =>
  response =>
    response
      .writeHead(status)
      .end(typeof body === 'string' ? body : JSON.stringify(body));

/** An HTTP server on a free loopback port, which records its requests. */
export const startLoopbackServer = async () => {
  const requests: {method?: string; url?: string; body: string}[] = [];
  let handleRequest = replyWith(404);

  const server = createServer(async (request, response) => {
    const {method, url} = request;
    requests.push({method, url, body: await text(request)});
    handleRequest(response);
    server.emit('handled');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    setHandler: (handler: ReplyHandler) => {
      handleRequest = handler;
    },
    waitForRequest: () => once(server, 'handled'),
    stopServer: () => {
      server.close();
      server.closeAllConnections();
    },
  };
};
