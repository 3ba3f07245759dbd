import { deflateSync } from 'node:zlib';
import type { Coordinates } from '@family-safety/contract/geometry';
import Pbf from 'pbf';

/** One position makes a node; several make a way. */
export interface OsmObject {
  tags: Record<string, string>;
  positions: Coordinates[];
  /** Moves `tags` from the way to a multipolygon relation, whose outer ring the way is. */
  isMultipolygon?: boolean;
}

const MULTIPOLYGON_TAGS = { type: 'multipolygon' };
const WAY_MEMBER_TYPE = 1;

function encodeMessage(writeFields: (pbf: Pbf) => void) {
  const pbf = new Pbf();
  writeFields(pbf);
  return Buffer.from(pbf.finish());
}

function encodeFileBlock(type: string, content: Buffer) {
  const blob = encodeMessage((pbf) => pbf.writeBytesField(3, deflateSync(content)));
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.of(0, 0, 0, header.length), header, blob]);
}

/** Encodes a .osm.pbf file. The field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto. */
export function encodeOsmFile(objects: OsmObject[]) {
  const strings = ['', 'type', 'multipolygon', 'outer', ...objects.flatMap(({ tags }) => Object.entries(tags).flat())];
  const nodes = objects.flatMap(({ tags, positions }) =>
    positions.map((position) => ({ position, tags: positions.length === 1 ? tags : {} })),
  );
  const getNodeId = (position: Coordinates) => nodes.findIndex((node) => node.position === position) + 1;

  function writeTags(pbf: Pbf, tags: OsmObject['tags']) {
    pbf.writePackedVarint(
      2,
      Object.keys(tags).map((key) => strings.indexOf(key)),
    );
    pbf.writePackedVarint(
      3,
      Object.values(tags).map((value) => strings.indexOf(value)),
    );
  }

  function writeNode({ position, tags }: (typeof nodes)[number], pbf: Pbf) {
    pbf.writeSVarintField(1, getNodeId(position));
    writeTags(pbf, tags);
    pbf.writeSVarintField(8, Math.round(position.lat * 1e7));
    pbf.writeSVarintField(9, Math.round(position.lng * 1e7));
  }

  function writeWay({ tags, positions, isMultipolygon }: OsmObject, pbf: Pbf) {
    const nodeIds = positions.map(getNodeId);
    pbf.writeVarintField(1, nodeIds[0]);
    writeTags(pbf, isMultipolygon ? {} : tags);
    pbf.writePackedSVarint(
      8,
      nodeIds.map((nodeId, index) => nodeId - (nodeIds[index - 1] ?? 0)),
    );
  }

  function writeRelation({ tags, positions }: OsmObject, pbf: Pbf) {
    const wayId = getNodeId(positions[0]);
    pbf.writeVarintField(1, wayId);
    writeTags(pbf, { ...tags, ...MULTIPOLYGON_TAGS });
    pbf.writePackedVarint(8, [strings.indexOf('outer')]);
    pbf.writePackedSVarint(9, [wayId]);
    pbf.writePackedVarint(10, [WAY_MEMBER_TYPE]);
  }

  const multipolygons = objects.filter(({ isMultipolygon }) => isMultipolygon);
  const block = encodeMessage((pbf) => {
    pbf.writeMessage(1, () => strings.forEach((text) => pbf.writeStringField(1, text)));
    pbf.writeMessage(2, () => nodes.forEach((node) => pbf.writeMessage(1, writeNode, node)));
    pbf.writeMessage(2, () =>
      objects.filter(({ positions }) => positions.length > 1).forEach((way) => pbf.writeMessage(3, writeWay, way)),
    );
    pbf.writeMessage(2, () => multipolygons.forEach((relation) => pbf.writeMessage(4, writeRelation, relation)));
  });
  const header = encodeMessage((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6'));
  return Buffer.concat([encodeFileBlock('OSMHeader', header), encodeFileBlock('OSMData', block)]);
}
