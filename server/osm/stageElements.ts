import {getElementId, type OsmElement} from '../../domain/osm/osmElement';
import {insertRows} from '../importer/batches';
import type {ImportContext} from '../importer/runImport';
import {listElementChunks} from './chunks';

const listMemberIds = (element: OsmElement): string[] => {
  if (element.type === 'relation') {
    return element.members.map(({type, ref}) => `${type}/${ref}`);
  }
  return element.type === 'way' && element.tags['addr:interpolation']
    ? element.nodes.map(id => `node/${id}`)
    : [];
};

async function* createRows(elements: AsyncIterable<OsmElement>) {
  for await (const element of elements) {
    yield {
      id: getElementId(element),
      element: JSON.stringify(element),
      chunks: listElementChunks(element),
      member_ids: listMemberIds(element),
      // An associatedStreet relation only gives its name to the houses at hand.
      needs_all_members: element.tags.type !== 'associatedStreet',
    };
  }
}

/**
 * Fills the temporary tables osm_elements and chunk_elements, which lists the
 * elements that each chunk's conversion needs. Returns the element count.
 */
export const stageElements = async (
  context: ImportContext,
  elements: AsyncIterable<OsmElement>,
): Promise<number> => {
  const {client, progress} = context;
  await client.query(`
    CREATE TEMPORARY TABLE osm_elements (
      id text, element text, chunks json, member_ids text[], needs_all_members boolean
    )`);
  const elementCount = await insertRows(
    context,
    'osm_elements',
    createRows(elements),
  );
  progress.startStep('Grouping the elements by area');
  await client.query(`
    ANALYZE osm_elements (id, member_ids, needs_all_members);

    CREATE TEMPORARY TABLE chunk_elements AS
    WITH memberships AS (
      SELECT id AS parent_id, unnest(member_ids) AS member_id, needs_all_members
      FROM osm_elements
    ), located AS (
      SELECT x, y, id FROM osm_elements, json_to_recordset(chunks) AS chunk (x integer, y integer)
    ), with_parents AS (
      TABLE located
      UNION SELECT x, y, parent_id FROM located JOIN memberships ON member_id = id
    )
    TABLE with_parents
    UNION SELECT x, y, member_id FROM with_parents JOIN memberships ON parent_id = id
    WHERE needs_all_members;

    ANALYZE chunk_elements`);
  return elementCount;
};
