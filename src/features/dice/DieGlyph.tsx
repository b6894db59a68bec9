import { G, Path, Svg } from '@/components/svg';
import { getDieShape, layOutNumeral, OUTLINE_DIGIT_HEIGHT } from '@/core/geometry';
import type { DiceSet } from '@/theme';
import { DIE_COLORS } from '@/theme/dieColors';

import { DieMarks, hasMarks } from './DieMarks';
import { getDieStyle, mixColors } from './dieStyle';
import { formatNumeralPath, getGlyphPaths, GLYPH_RADIUS } from './glyphPaths';
import type { DieFace } from './types';
import { useDiceSet } from './useDiceSet';

interface DieGlyphProps {
  die: DieFace;
  /** The width and height in points. */
  size: number;
  /** Defaults to the set that is selected in Settings. */
  diceSet?: DiceSet;
}

/** A resting die as a vector drawing. It is decorative: the caller supplies the accessible text. */
export function DieGlyph({ die, size, diceSet }: DieGlyphProps) {
  const selectedSet = useDiceSet();
  const radius = size / 2;
  const shape = getDieShape(die);
  const { body, panels, shades, gloss, numeralCenter } = getGlyphPaths(shape);
  const style = getDieStyle(die, diceSet ?? selectedSet);
  // Edges thicken on a small die, where their true width would be under one pixel.
  const edgeWidth = shape.bevelWidth * GLYPH_RADIUS * Math.max(1.5, 26 / radius);

  const numeral = layOutNumeral(die, radius);
  const numeralPath = formatNumeralPath(numeral);
  const numeralScale = (numeral.height * GLYPH_RADIUS) / OUTLINE_DIGIT_HEIGHT;
  const hasNumeral = numeralPath !== '';

  const numeralTransform = `translate(${numeralCenter.x} ${numeralCenter.y}) scale(${numeralScale})`;
  const extent = GLYPH_RADIUS + edgeWidth;
  const unitsPerPoint = extent / radius;
  const viewSize = Math.ceil(size);
  const viewBoxSize = viewSize * unitsPerPoint;
  return (
    <Svg
      width={viewSize}
      height={viewSize}
      viewBox={`${-extent} ${-extent} ${viewBoxSize} ${viewBoxSize}`}
      strokeLinejoin="round"
      aria-hidden
    >
      <Path
        d={body}
        fill={mixColors(style.edge, DIE_COLORS.ink, 0.2)}
        stroke={style.contour}
        strokeWidth={edgeWidth * 1.8}
      />
      <Path d={panels} fill={style.body} />
      {shades.map(({ path, level }) => (
        <Path
          key={level}
          d={path}
          fill={mixColors(style.body, style.isPale ? style.edge : DIE_COLORS.ink, level)}
        />
      ))}
      <Path
        d={gloss}
        fill={mixColors(style.body, DIE_COLORS.highlight, style.isPale ? 0.5 : 0.1)}
      />
      <Path
        d={panels}
        fill="none"
        stroke={style.edge}
        strokeWidth={edgeWidth}
        strokeOpacity={hasNumeral ? 1 - 0.4 * numeral.overflow : 1}
      />
      {hasNumeral && (
        <>
          <Path
            d={numeralPath}
            transform={numeralTransform}
            stroke={style.isPale ? style.body : mixColors(style.body, DIE_COLORS.ink, 0.65)}
            strokeWidth={OUTLINE_DIGIT_HEIGHT * (0.12 + 0.18 * numeral.overflow)}
          />
          <Path d={numeralPath} transform={numeralTransform} fill={style.numeral} />
        </>
      )}
      {hasMarks(die) && (
        <G transform={`scale(${unitsPerPoint})`}>
          <DieMarks placements={[{ view: die, x: 0, y: 0 }]} radius={radius} />
        </G>
      )}
    </Svg>
  );
}
