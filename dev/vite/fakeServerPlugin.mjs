import {createDemoTiles} from '../demoTown/demoTown';
import {createUnmappedElements} from '../demoTown/easton';
import {createTileHandler, sendJson} from '../server/tileHandler';

export const createFakeServerPlugin = () => {
  const mountHandlers = ({middlewares}) => {
    const handlers = {
      tiles: createTileHandler(createDemoTiles()),
      scenery: createTileHandler(
        createDemoTiles(createUnmappedElements()),
        '/scenery',
      ),
      api: (_request, response) => sendJson(response, 200, {elements: []}),
    };
    middlewares.use((request, response, next) => {
      const handler = handlers[request.url.split('/')[1]];
      return handler ? handler(request, response) : next();
    });
  };
  return {
    name: 'fake-server',
    configureServer: mountHandlers,
    configurePreviewServer: mountHandlers,
  };
};
