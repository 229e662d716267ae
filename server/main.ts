import closeWithGrace from 'close-with-grace';
import {getDatabaseUrl, getListenAddress} from './environment';
import {exitWithError} from './errors';
import {createServer} from './http/createServer';

const SHUTDOWN_TIMEOUT_MS = 10_000;

const startServer = async () => {
  const server = createServer(getDatabaseUrl(), true);
  closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS}, async ({err, signal}) => {
    server.log.info({err, signal}, 'Shutting down');
    await server.close();
  });
  await server.listen(getListenAddress());
};

startServer().catch(exitWithError);
