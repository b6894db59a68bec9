export { default as IconSet } from '@expo/vector-icons/Ionicons';

/** On phones, `IconSet` loads its own font. */
export const ICON_FONT_ASSETS = {};
