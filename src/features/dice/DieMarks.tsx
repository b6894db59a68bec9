import { Fragment } from 'react';

import { Path } from '@/components/svg';
import { DIE_COLORS } from '@/theme/dieColors';

import type { DieFace } from './types';

interface Badge {
  appliesTo: (die: DieFace) => boolean;
  color: string;
  corner: readonly [x: number, y: number];
  /** Relative path commands from the badge's centre, in units of its radius. */
  icon: string;
}

const BADGES: readonly Badge[] = [
  {
    appliesTo: (die) => die.appearance === 'success',
    color: DIE_COLORS.success,
    corner: [1, -1],
    icon: 'm-0.44 0.04l0.3 0.3l0.56 -0.64',
  },
  {
    appliesTo: (die) => die.appearance === 'failure',
    color: DIE_COLORS.failure,
    corner: [1, -1],
    icon: 'm-0.33 -0.33l0.66 0.66m0 -0.66l-0.66 0.66',
  },
  {
    appliesTo: (die) => die.accent === 'critical' && die.marker !== 'extra',
    color: DIE_COLORS.critical,
    corner: [-1, -1],
    icon: 'm0 -0.5l0.29 0.9l-0.77 -0.55l0.96 0l-0.77 0.55z',
  },
  {
    appliesTo: (die) => die.accent === 'fumble' && die.marker !== 'extra',
    color: DIE_COLORS.failure,
    corner: [-1, -1],
    icon: 'm0 -0.45l0 0.9m-0.38 -0.38l0.38 0.38l0.38 -0.38',
  },
  {
    appliesTo: (die) => die.marker === 'extra',
    color: DIE_COLORS.critical,
    corner: [-1, -1],
    icon: 'm0 -0.5l0 0.56m0 0.42l0 0.02',
  },
  {
    appliesTo: (die) => die.marker === 'held',
    color: DIE_COLORS.held,
    corner: [-1, 1],
    icon: 'm-0.34 0.2l0.68 0m0 -0.2l0 0.4l-0.68 0l0 -0.4l0.68 0m-0.1 0c0.06 -0.68 -0.54 -0.68 -0.48 0',
  },
  {
    appliesTo: (die) => die.isSubtracted === true,
    color: DIE_COLORS.failure,
    corner: [1, 1],
    icon: 'm-0.45 0l0.9 0',
  },
];

const MAX_BADGE_RADIUS = 12;
const STRIKE_LINE = 'm-0.85 0.34l1.7 -0.68';
/** The heavy ends of the strike line, which leave the numeral uncovered. */
const STRIKE_ENDS = 'm-0.85 0.34l0.3 -0.12m1.1 -0.44l0.3 -0.12';

function scalePath(path: string, factor: number): string {
  return path.replace(/[\d.]+/g, (length) => (Number(length) * factor).toFixed(2));
}

function formatCircle(radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

export function hasMarks(die: DieFace): boolean {
  return die.appearance === 'struck' || BADGES.some(({ appliesTo }) => appliesTo(die));
}

interface DieMarksProps {
  /** Die centres in points. */
  placements: readonly { view: DieFace; x: number; y: number }[];
  radius: number;
}

/** Strike lines and badges, with one path per kind of mark however many dice carry it. */
export function DieMarks({ placements, radius }: DieMarksProps) {
  const badgeRadius = Math.min(radius * 0.29, MAX_BADGE_RADIUS);
  const badgeOffset = radius * 0.69;
  const struck = placements.filter(({ view }) => view.appearance === 'struck');

  const repeatPath = (
    path: string,
    centers: typeof placements,
    [dx, dy]: Badge['corner'] = [0, 0],
  ) =>
    centers.map(({ x, y }) => `M${x + dx * badgeOffset} ${y + dy * badgeOffset}${path}`).join('');

  return (
    <>
      {struck.length > 0 &&
        [STRIKE_LINE, STRIKE_ENDS].map((path) => (
          <Path
            key={path}
            d={repeatPath(scalePath(path, radius), struck)}
            stroke={DIE_COLORS.strike}
            strokeWidth={Math.sqrt(radius) * (path === STRIKE_LINE ? 0.2 : 0.55)}
            strokeLinecap="round"
          />
        ))}
      {BADGES.map(({ appliesTo, color, corner, icon }) => {
        const marked = placements.filter(({ view }) => appliesTo(view));
        if (marked.length === 0) return null;
        return (
          <Fragment key={icon}>
            <Path
              d={repeatPath(formatCircle(badgeRadius), marked, corner)}
              fill={color}
              stroke={DIE_COLORS.ink}
              strokeWidth={badgeRadius * 0.14}
            />
            <Path
              d={repeatPath(scalePath(icon, badgeRadius), marked, corner)}
              fill="none"
              stroke={DIE_COLORS.ink}
              strokeWidth={badgeRadius * 0.27}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Fragment>
        );
      })}
    </>
  );
}
