import glyphMap from '../../assets/fonts/icons.generated.json';
import ionicons from '../../assets/fonts/icons.otf';

interface IconSetProps {
  name: keyof typeof glyphMap;
  size: number;
  color: string;
}

/** A subset of Ionicons: the full font would take a third of the start-up download budget. */
export function IconSet({ name, size, color, ...props }: IconSetProps) {
  // `position` paints the glyph above an absolute sibling before it, as for any view.
  return (
    <span
      style={{ position: 'relative', font: `${size}px ionicons`, color, userSelect: 'none' }}
      {...props}
    >
      {String.fromCodePoint(glyphMap[name])}
    </span>
  );
}

export const ICON_FONT_ASSETS = { ionicons };
