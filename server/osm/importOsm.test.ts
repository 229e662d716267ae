import {statSync, truncateSync} from 'node:fs';
import {getTileKey} from '../../domain/geo/tiles';
import {offsetFromOrigin, ORIGIN} from '../../test/builders';
import {writePbf} from '../../test/server/inputFiles';
import {describeWithDatabase} from '../../test/server/testDatabase';
import {parseBoundingBox} from './boundary';
import {importOsm} from './importOsm';

const TILE_KEY = getTileKey(ORIGIN);
const WHOLE_AREA = '-2.6,51.44,-2.5,51.48';
const WEST_OF_ORIGIN = `-2.6,51.44,${ORIGIN.lng},51.48`;
const EAST_OF_ORIGIN = `${ORIGIN.lng},51.44,-2.5,51.48`;

const formatNode = (id, east, north, tags = '') => {
  const {lat, lng} = offsetFromOrigin(east, north);
  return `n${id} T${tags} x${lng.toFixed(7)} y${lat.toFixed(7)}`;
};

const WEST_HOUSE = formatNode(1, -20, 0, 'addr:housenumber=1');
const EAST_HOUSE = formatNode(2, 20, 0, 'addr:housenumber=2');
const CORNERS = [
  formatNode(1, 0, 0),
  formatNode(2, 10, 0),
  formatNode(3, 10, 10),
];

describeWithDatabase('importOsm', database => {
  const importFile = (path, box) =>
    database.runImporter(context =>
      importOsm(context, path, box ? [parseBoundingBox(box)] : []),
    );
  const importElements = (oplLines, box) =>
    importFile(writePbf(oplLines, WHOLE_AREA), box);
  const listHouseNumbers = async () =>
    (await database.requestTile(TILE_KEY)).points.map(
      point => point.houseNumber,
    );

  test('serves the address, the outline and the street of a house', async () => {
    await importElements(
      [
        ...CORNERS,
        'w10 Tbuilding=yes,addr:housenumber=2%20%bis Nn1,n2,n3,n1',
        'w11 Thighway=residential Nn1,n2',
        'r20 Ttype=associatedStreet,name=Rue%20%Verte Mw10@house',
      ],
      WHOLE_AREA,
    );

    expect(await database.requestTile(TILE_KEY)).toMatchObject({
      sources: ['osm'],
      points: [{id: 'way/10', houseNumber: '2 bis', street: 'Rue Verte'}],
      outlines: [{id: 'way/10'}],
      streets: [{id: 'way/11'}],
    });
  });

  test('assembles a multipolygon from its member ways', async () => {
    await importElements([
      ...CORNERS,
      'w10 Nn1,n2,n3',
      'w11 Nn3,n1',
      'r20 Ttype=multipolygon,building=yes Mw10@outer,w11@outer',
    ]);

    expect((await database.requestTile(TILE_KEY)).outlines).toMatchObject([
      {id: 'relation/20'},
    ]);
  });

  test('interpolates along a line whose ends are 2 km away', async () => {
    await importElements([
      formatNode(1, -2000, 0, 'addr:housenumber=100'),
      formatNode(2, 2000, 0, 'addr:housenumber=104'),
      'w10 Taddr:interpolation=even Nn1,n2',
    ]);

    expect(await listHouseNumbers()).toEqual(['102']);
  });

  test('merges an address that is repeated 100 m apart in a building on the edge of a chunk', async () => {
    const summary = await importFile(
      writePbf([
        'n1 x-0.001 y51.48',
        'n2 x0.001 y51.48',
        'n3 x0 y51.481',
        'n4 Taddr:housenumber=7 x-0.0007 y51.4801',
        'n5 Taddr:housenumber=7 x0.0007 y51.4801',
        'w10 Tbuilding=yes Nn1,n2,n3,n1',
      ]),
    );

    expect(summary.Addresses).toBe(1);
  });

  test('serves an empty tile inside the boundary as covered', async () => {
    await importElements([WEST_HOUSE], WHOLE_AREA);

    expect(
      await database.requestTile(getTileKey(offsetFromOrigin(3000, 0))),
    ).toMatchObject({sources: ['osm'], points: []});
  });

  test.each([WEST_OF_ORIGIN, undefined])(
    'with the boundary %s the tile is partial',
    async box => {
      await importElements([WEST_HOUSE], box);

      expect(await database.requestTile(TILE_KEY)).toMatchObject({
        sources: [],
        points: [{id: 'node/1'}],
      });
    },
  );

  test('neighbouring extracts both keep their part of a tile', async () => {
    await importElements([WEST_HOUSE], WEST_OF_ORIGIN);

    await importElements([EAST_HOUSE], EAST_OF_ORIGIN);

    expect(await listHouseNumbers()).toEqual(['1', '2']);
  });

  test('a partial tile does not change a complete one', async () => {
    await importElements([WEST_HOUSE, EAST_HOUSE], WHOLE_AREA);
    const expectedTile = await database.requestTile(TILE_KEY);

    await importElements([EAST_HOUSE], EAST_OF_ORIGIN);

    expect(await database.requestTile(TILE_KEY)).toEqual(expectedTile);
  });

  test('a newer extract empties a tile whose house is gone', async () => {
    await importElements([WEST_HOUSE], WHOLE_AREA);

    await importElements(
      [formatNode(9, 3000, 0, 'addr:housenumber=9')],
      WHOLE_AREA,
    );

    expect(await listHouseNumbers()).toEqual([]);
  });

  test.each([WHOLE_AREA, undefined])(
    'a repeated import with the boundary %s stores the same bytes',
    async box => {
      const path = writePbf([WEST_HOUSE, EAST_HOUSE], WHOLE_AREA);
      await importFile(path, box);
      const expectedRows = await database.readAllRows();

      await importFile(path, box);

      expect(await database.readAllRows()).toEqual(expectedRows);
    },
  );

  test.each([
    ['its header', WHOLE_AREA],
    ['its nodes', undefined],
  ])(
    'refuses a boundary that exceeds the bounding box of %s',
    async (_description, headerBox) => {
      await expect(
        importFile(writePbf([WEST_HOUSE], headerBox), '-3,51,-2,52'),
      ).rejects.toThrow(
        "extract.osm.pbf: the boundary exceeds the file's bounding box",
      );
    },
  );

  test('refuses a boundary that encloses no data', async () => {
    await expect(
      importElements([WEST_HOUSE], '-2.52,51.44,-2.5,51.48'),
    ).rejects.toThrow(
      'extract.osm.pbf: the file has no data inside the boundary',
    );
  });

  test('refuses a file that ends after its first block of nodes', async () => {
    const nodes = Array.from({length: 8000}, (_, index) =>
      formatNode(index + 1, 0, 0),
    );

    await expect(importElements(nodes, WHOLE_AREA)).rejects.toThrow(
      'extract.osm.pbf: the file has no relations, so it is truncated',
    );
  });

  test.each([WHOLE_AREA, undefined])(
    'with the boundary %s a truncated file is refused and changes nothing',
    async box => {
      await importElements([WEST_HOUSE], box);
      const path = writePbf([EAST_HOUSE], WHOLE_AREA);
      truncateSync(path, statSync(path).size - 10);

      await expect(importFile(path, box)).rejects.toThrow(
        /extract\.osm\.pbf: .*EOF/,
      );
      expect(await listHouseNumbers()).toEqual(['1']);
    },
  );
});
