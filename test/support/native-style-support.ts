import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import styleReference from '@maplibre/maplibre-gl-style-spec/dist/latest.json';
import { ROOT_DIRECTORY } from '@/dev/paths';

type Platform = 'android' | 'ios';

interface SpecEntry {
  /** By capability. A value is the first version that supports it, or the URL of an open issue. */
  'sdk-support'?: Record<string, Partial<Record<Platform, string>>>;
  values?: Record<string, SpecEntry>;
}

interface Usage {
  description: string;
  entry: SpecEntry | undefined;
  capability?: string;
}

const SPEC = styleReference as unknown as Record<string, Record<string, SpecEntry>>;
const OPERATORS = (SPEC.expression_name as SpecEntry).values!;
const FEATURE_OPERATORS = ['get', 'has', 'geometry-type', 'id', 'properties', 'feature-state'];

function readPinnedVersion(fileName: string, pattern: RegExp): string {
  const path = join(ROOT_DIRECTORY, 'node_modules/@maplibre/maplibre-react-native', fileName);
  return readFileSync(path, 'utf8').match(pattern)![1]!;
}

const PINNED_VERSIONS: Record<Platform, string> = {
  android: readPinnedVersion('android/gradle.properties', /nativeVersion=([\d.]+)/),
  ios: readPinnedVersion('MapLibreReactNative.podspec', /MLRN_NATIVE_VERSION \|\|= "([\d.]+)"/),
};

function isSupported({ entry, capability = 'basic functionality' }: Usage): boolean {
  if (!entry) return false;
  const versions = entry['sdk-support']?.[capability];
  if (!versions) return true;
  return (['android', 'ios'] as const).every((platform) => {
    const version = versions[platform] ?? '';
    return (
      /^[\d.]+$/.test(version) &&
      version.localeCompare(PINNED_VERSIONS[platform], 'en', { numeric: true }) <= 0
    );
  });
}

function listOperators(value: unknown): string[] {
  if (!Array.isArray(value) || value[0] === 'literal') return [];
  return [...(value[0] in OPERATORS ? [value[0]] : []), ...value.flatMap(listOperators)];
}

function listPropertyUsages(owner: string, groupName: string, properties: object = {}): Usage[] {
  return Object.entries(properties).flatMap(([name, value]) => {
    const usage = { description: `${owner}: ${name}`, entry: SPEC[groupName]?.[name] };
    const operators = listOperators(value);
    const isDataDriven = operators.some((operator) => FEATURE_OPERATORS.includes(operator));
    return [
      usage,
      ...(typeof value === 'string' ? [{ ...usage, capability: `\`${value}\` value` }] : []),
      ...(isDataDriven ? [{ ...usage, capability: 'data-driven styling' }] : []),
      ...operators.map((operator) => ({ description: `${owner}: ${operator}`, entry: OPERATORS[operator] })),
    ];
  });
}

function listLayerUsages(layer: LayerSpecification): Usage[] {
  const { id, type, layout, paint } = layer;
  return [
    { description: `${id}: ${type}`, entry: SPEC.layer!.type!.values![type] },
    ...listPropertyUsages(id, 'layer', layer),
    ...listPropertyUsages(id, `layout_${type}`, layout),
    ...listPropertyUsages(id, `paint_${type}`, paint),
  ];
}

/** Checks `style` against the style specification's support table, for the pinned MapLibre Native versions. */
export function listUnsupportedUsages({ layers, ...root }: StyleSpecification): string[] {
  const usages = [
    ...listPropertyUsages('style', '$root', root),
    ...listPropertyUsages('terrain', 'terrain', root.terrain),
    ...listPropertyUsages('sky', 'sky', root.sky),
    ...layers.flatMap(listLayerUsages),
  ];
  return [...new Set(usages.filter((usage) => !isSupported(usage)).map(({ description }) => description))];
}
