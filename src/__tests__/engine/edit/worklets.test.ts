import * as cornerGeometry from '@/engine/edit/cornerGeometry';
import * as cropEdits from '@/engine/edit/cropEdits';
import * as dragEdits from '@/engine/edit/dragEdits';
import * as dragTarget from '@/engine/edit/dragTarget';
import * as quadEdits from '@/engine/edit/quadEdits';
import * as zoom from '@/engine/edit/zoom';
import * as matrix from '@/engine/geometry/matrix';
import * as shapes from '@/engine/geometry/shapes';
import * as cropFrame from '@/engine/photo/cropFrame';
import * as cropLayout from '@/engine/photo/cropLayout';

const MODULES = {
  cornerGeometry,
  cropEdits,
  cropFrame,
  cropLayout,
  dragEdits,
  dragTarget,
  matrix,
  quadEdits,
  shapes,
  zoom,
};

/** Lists captures that work on one thread but throw on the UI thread: plain functions and later definitions. */
function listInvalidCaptures(worklet) {
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (value?.__closure) {
      return listInvalidCaptures(value);
    }
    return value === undefined || typeof value === 'function' ? [name] : [];
  });
}

test.each(Object.keys(MODULES))(
  'the worklets of %s call only worklets',
  name => {
    const worklets = Object.values(MODULES[name]).filter(
      value => value.__closure,
    );

    expect(worklets).not.toHaveLength(0);
    expect(worklets.flatMap(listInvalidCaptures)).toEqual([]);
  },
);
