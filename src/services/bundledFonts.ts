import Caveat from '../../assets/fonts/Caveat-Regular.ttf';
import DancingScript from '../../assets/fonts/DancingScript-Regular.ttf';
import GreatVibes from '../../assets/fonts/GreatVibes-Regular.ttf';
import NotoSans from '../../assets/fonts/NotoSans-Regular.ttf';

/** Asset module ids by font family. */
export const BUNDLED_FONT_ASSETS = {
  NotoSans,
  DancingScript,
  GreatVibes,
  Caveat,
};
