import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import type { Coordinate } from '@/core/geo/lat-lon';

const UNITS_PER_DEGREE = 1e7;
const WAY_ID = 1;
const WAY_MEMBER_TYPE = 1;

function encodeMessage(writeFields: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  writeFields(pbf);
  return pbf.finish();
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeFileBlock(type: string, content: Uint8Array): Buffer {
  const blob = encodeMessage((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Uint8Array.of(0, 0, 0, header.length), header, blob]);
}

/** An extract with one relation, whose outer way is `ring`. Field numbers follow OSM's osmformat.proto. */
export function encodeAreaExtract(ring: Map<number, Coordinate>, tags: Record<string, string>): Buffer {
  const strings = ['', 'outer', ...Object.entries(tags).flat()];
  const getStringIndexes = (texts: string[]) => texts.map((text) => strings.indexOf(text));
  const getAxis = (axis: 0 | 1) =>
    [...ring.values()].map((coordinate) => Math.round(coordinate[axis] * UNITS_PER_DEGREE));
  const nodeIds = [...ring.keys()];

  const denseNodes = encodeMessage((pbf) => {
    pbf.writePackedSVarint(1, encodeDeltas(nodeIds));
    pbf.writePackedSVarint(8, encodeDeltas(getAxis(1)));
    pbf.writePackedSVarint(9, encodeDeltas(getAxis(0)));
  });
  const way = encodeMessage((pbf) => {
    pbf.writeVarintField(1, WAY_ID);
    pbf.writePackedSVarint(8, encodeDeltas([...nodeIds, nodeIds[0]!]));
  });
  const relation = encodeMessage((pbf) => {
    pbf.writeVarintField(1, 1);
    pbf.writePackedVarint(2, getStringIndexes(Object.keys(tags)));
    pbf.writePackedVarint(3, getStringIndexes(Object.values(tags)));
    pbf.writePackedVarint(8, getStringIndexes(['outer']));
    pbf.writePackedSVarint(9, [WAY_ID]);
    pbf.writePackedVarint(10, [WAY_MEMBER_TYPE]);
  });
  const primitiveBlock = encodeMessage((pbf) => {
    pbf.writeBytesField(
      1,
      encodeMessage((table) => strings.forEach((text) => table.writeStringField(1, text))),
    );
    for (const [index, element] of [denseNodes, way, relation].entries())
      pbf.writeBytesField(
        2,
        encodeMessage((group) => group.writeBytesField(2 + index, element)),
      );
  });
  const headerBlock = encodeMessage((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6'));
  return Buffer.concat([
    encodeFileBlock('OSMHeader', headerBlock),
    encodeFileBlock('OSMData', primitiveBlock),
  ]);
}
