/** Pass standard SVG attributes and plain style objects only: a browser receives them unchanged. */
export { Circle, Defs, G, Line, Path, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
