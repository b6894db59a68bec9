/** The logo as SVG fragments, centred on the origin of a 1024-unit canvas: a D20 lit as a candle. */
import { PRIMARY_GRADIENT, THEME_COLORS } from '@/theme/colors';

type Point = readonly [x: number, y: number];

const DIE_RADIUS = 316;
export const DIE_CENTER_Y = 102;
const TILT_DEGREES = 9;
const EDGE_WIDTH = 15;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** `degrees` runs clockwise from the die's top vertex. */
function getVertex(radius: number, degrees: number): Point {
  const radians = ((degrees + TILT_DEGREES) * Math.PI) / 180;
  return [radius * Math.sin(radians), DIE_CENTER_Y - radius * Math.cos(radians)];
}

// Seen along a face normal, an icosahedron is a hexagon around a triangle smaller by the golden ratio.
const OUTER = [0, 60, 120, 180, 240, 300].map((degrees) => getVertex(DIE_RADIUS, degrees));
const INNER = [0, 120, 240].map((degrees) => getVertex(DIE_RADIUS / GOLDEN_RATIO, degrees));

/** Each visible face with the colours at its top and bottom; the flame lights the upper ones. */
const FACES: readonly (readonly [vertices: Point[], topColor: string, bottomColor: string])[] = [
  [INNER, '#6248C0', '#32237A'],
  [[OUTER[0], OUTER[1], INNER[0]], '#E0A05E', '#6A4290'],
  [[OUTER[0], INNER[0], OUTER[5]], '#F4C078', '#8756A0'],
  [[INNER[0], OUTER[1], INNER[1]], '#4A3290', '#201650'],
  [[INNER[0], INNER[2], OUTER[5]], '#6A48B0', '#2E2070'],
  [[OUTER[1], OUTER[2], INNER[1]], '#281C5E', '#120E32'],
  [[OUTER[5], INNER[2], OUTER[4]], '#3C2A82', '#1B1448'],
  [[INNER[1], OUTER[3], INNER[2]], '#241A5C', '#130F36'],
  [[OUTER[2], OUTER[3], INNER[1]], '#110D2E', '#0B0920'],
  [[OUTER[3], OUTER[4], INNER[2]], '#191242', '#0E0B28'],
];

const FLAME_TRANSFORM = `translate(${OUTER[0].join(' ')}) scale(0.88)`;
const WICK_PATH = 'M0 0Q5 -30 0 -66';
const FLAME_PATH =
  'M0 -38C-44 -38 -68 -68 -66 -104C-64 -152 -14 -178 -20 -250C26 -218 68 -166 68 -108C68 -68 42 -38 0 -38Z';
const FLAME_CORE_PATH =
  'M0 -48C-21 -48 -33 -64 -32 -83C-31 -108 -4 -122 -2 -158C18 -136 34 -112 34 -85C34 -64 21 -48 0 -48Z';

function drawPolygon(vertices: readonly Point[], attributes = ''): string {
  return `<polygon points="${vertices.join(' ')}" stroke-linejoin="round" ${attributes}/>`;
}

function drawEdges(stroke: string, width: number): string {
  const polygons = FACES.map(([vertices]) => drawPolygon(vertices)).join('');
  return `<g fill="none" stroke="${stroke}" stroke-width="${width}">${polygons}</g>`;
}

function drawNumeral(fill: string): string {
  return `<text y="${DIE_CENTER_Y + 62}" transform="rotate(${TILT_DEGREES} 0 ${DIE_CENTER_Y})" fill="${fill}"
    font-family="Figtree" font-weight="900" font-size="126" letter-spacing="-3" text-anchor="middle">20</text>`;
}

function defineVerticalGradient(id: string, topColor: string, bottomColor: string): string {
  return `<linearGradient id="${id}" x2="0" y2="1">
    <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>`;
}

export const BACKDROP = `
  <radialGradient id="backdrop" cx="0.53" cy="0.28" r="0.8">
    <stop stop-color="#2A2752"/><stop offset="1" stop-color="${THEME_COLORS.dark.background}"/>
  </radialGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#backdrop)"/>`;

export const DIE = `
  <linearGradient id="gold" gradientUnits="userSpaceOnUse" x1="-40" y1="-220" x2="60" y2="420">
    <stop stop-color="#FFF3CB"/><stop offset="0.3" stop-color="${PRIMARY_GRADIENT[0]}"/>
    <stop offset="0.7" stop-color="${PRIMARY_GRADIENT[1]}"/><stop offset="1" stop-color="#B07C26"/>
  </linearGradient>
  ${drawPolygon(OUTER, `stroke="#8A6220" stroke-width="${EDGE_WIDTH * 2}"`)}
  ${FACES.map(
    ([vertices, topColor, bottomColor], index) =>
      defineVerticalGradient(`face${index}`, topColor, bottomColor) +
      drawPolygon(vertices, `fill="url(#face${index})"`),
  ).join('')}
  <g transform="translate(1 5)">${drawEdges('#6B4510', EDGE_WIDTH)}</g>
  ${drawEdges('url(#gold)', EDGE_WIDTH)}
  ${drawPolygon(OUTER, `fill="none" stroke="url(#gold)" stroke-width="${EDGE_WIDTH * 1.5}"`)}
  ${drawNumeral('#FFF6DC')}`;

export const LOGO = `
  <radialGradient id="glow">
    <stop stop-color="#FFB547" stop-opacity="0.6"/>
    <stop offset="0.4" stop-color="#F59A3C" stop-opacity="0.22"/>
    <stop offset="0.7" stop-color="#F59A3C" stop-opacity="0.06"/>
    <stop offset="1" stop-color="#F59A3C" stop-opacity="0"/>
  </radialGradient>
  ${defineVerticalGradient('flame', '#FFD666', '#F7862B')}
  <circle transform="${FLAME_TRANSFORM}" cy="-112" r="226" fill="url(#glow)"/>
  ${DIE}
  <g transform="${FLAME_TRANSFORM}">
    <path d="${FLAME_PATH}" fill="url(#flame)"/>
    <path d="${FLAME_CORE_PATH}" fill="#FFF9E3"/>
    ${defineVerticalGradient('wick', '#4A2408', '#FFF3CB')}
    <path d="${WICK_PATH}" fill="none" stroke="url(#wick)" stroke-width="13" stroke-linecap="round"/>
  </g>`;

/** One opaque colour with the edges and the numeral cut out, for Android's themed icons. */
export const MONOCHROME_LOGO = `
  <mask id="cutouts">
    ${drawPolygon(OUTER, 'fill="white"')}${drawEdges('black', EDGE_WIDTH * 1.2)}${drawNumeral('black')}
  </mask>
  ${drawPolygon(OUTER, 'fill="white" mask="url(#cutouts)"')}
  <path transform="${FLAME_TRANSFORM} translate(0 20)" d="${FLAME_PATH}" fill="white"/>`;
