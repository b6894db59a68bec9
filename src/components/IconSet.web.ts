import createIconSet from '@expo/vector-icons/createIconSet';

import glyphMap from '../../assets/fonts/icons.generated.json';
import font from '../../assets/fonts/icons.otf';

/** A subset of Ionicons: the full font would take a third of the start-up download budget. */
export const IconSet = createIconSet(glyphMap, 'ionicons', font);
