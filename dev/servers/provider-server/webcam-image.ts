import { memoize } from 'es-toolkit/function';
import sharp from 'sharp';
import type { Scenario } from './configuration';
import { getHashFraction } from './hash-fraction';

const WIDTH = 640;
const HEIGHT = 480;
const HORIZON_Y = 270;
/** Views share a few scenes, so that a refresh of 500 images renders only these. */
const SCENE_COUNT = 23;

const PALETTES = {
  summer: {
    sky: ['#5E9BD1', '#DCEBF3'],
    ridges: ['#93A9BD', '#667C86', '#56694F'],
    ground: ['#86954F', '#4E6532'],
    road: '#4C4F53',
    hazeOpacity: 0,
  },
  winterStorm: {
    sky: ['#7E8A96', '#CBD2D8'],
    ridges: ['#B9C2CB', '#98A4B0', '#D2D9DF'],
    ground: ['#DDE3E8', '#BFC9D2'],
    road: '#7F888F',
    hazeOpacity: 0.25,
  },
};

function drawRidge(seed: string, height: number, color: string): string {
  const phase = getHashFraction(seed) * 2 * Math.PI;
  const points = Array.from({ length: 41 }, (_, index) => {
    const relief =
      0.55 +
      0.28 * Math.sin(index / 6 + phase) +
      0.12 * Math.sin(index / 2.1 + 3 * phase) +
      0.07 * getHashFraction(seed + index);
    return `${(index * WIDTH) / 40},${HORIZON_Y - height * relief}`;
  });
  return `<polygon points="0,${HORIZON_Y} ${points.join(' ')} ${WIDTH},${HORIZON_Y}" fill="${color}"/>`;
}

function drawCloud(seed: string): string {
  const centerX = WIDTH * getHashFraction(`${seed} x`);
  const centerY = 30 + 90 * getHashFraction(`${seed} y`);
  return `<ellipse cx="${centerX}" cy="${centerY}" rx="150" ry="26" fill="url(#cloud)"/>`;
}

/** A road to the horizon, with a dashed centre line and yellow marker posts. */
function drawRoad(seed: string, color: string): string {
  const farX = WIDTH * (0.25 + 0.5 * getHashFraction(seed));
  const nearX = WIDTH - farX;

  function getPoint(depth: number, offsetX: number): string {
    return `${farX + (nearX + offsetX - farX) * depth},${HORIZON_Y + (HEIGHT - HORIZON_Y) * depth}`;
  }

  function drawStrip(farDepth: number, nearDepth: number, halfWidth: number, fill: string): string {
    const corners = [
      getPoint(farDepth, -halfWidth),
      getPoint(farDepth, halfWidth),
      getPoint(nearDepth, halfWidth),
      getPoint(nearDepth, -halfWidth),
    ];
    return `<polygon points="${corners.join(' ')}" fill="${fill}"/>`;
  }

  const markings = [0.08, 0.15, 0.26, 0.44, 0.74].flatMap((depth) => [
    drawStrip(depth, depth * 1.25, 4, '#ECECE4'),
    ...[-225, 225].map(
      (offsetX) =>
        `<path d="M${getPoint(depth, offsetX)}v${-48 * depth}" stroke="#E8BE2C" stroke-width="${6 * depth}"/>`,
    ),
  ]);
  return drawStrip(0, 1, 200, color) + markings.join('');
}

function drawGradient(id: string, [topColor, bottomColor]: string[]): string {
  return `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>`;
}

function drawScene(sceneIndex: number, scenario: Scenario): string {
  const { sky, ridges, ground, road, hazeOpacity } = PALETTES[scenario];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    ${drawGradient('sky', sky)}${drawGradient('ground', ground)}
    <radialGradient id="cloud"><stop stop-color="#FFF" stop-opacity="0.85"/><stop offset="1" stop-color="#FFF" stop-opacity="0"/></radialGradient>
    <rect width="${WIDTH}" height="${HORIZON_Y}" fill="url(#sky)"/>
    ${[0, 1, 2, 3].map((index) => drawCloud(`cloud ${sceneIndex} ${index}`)).join('')}
    ${ridges.map((color, index) => drawRidge(`ridge ${sceneIndex} ${index}`, 150 - 55 * index, color)).join('')}
    <rect y="${HORIZON_Y}" width="${WIDTH}" height="${HEIGHT - HORIZON_Y}" fill="url(#ground)"/>
    ${drawRoad(`road ${sceneIndex}`, road)}
    <rect width="${WIDTH}" height="${HEIGHT}" fill="#E6EAEE" opacity="${hazeOpacity}"/>
    <rect width="${WIDTH}" height="30" opacity="0.45"/>
    <text x="24" y="22" font-family="sans-serif" font-size="18" fill="#FFF">SYNTHETIC IMAGE</text>
  </svg>`;
}

const renderJpeg = memoize((svg: string) => sharp(Buffer.from(svg)).jpeg().toBuffer());

export function renderWebcamImage(fileName: string, scenario: Scenario): Promise<Buffer> {
  return renderJpeg(drawScene(Math.floor(getHashFraction(fileName) * SCENE_COUNT), scenario));
}
