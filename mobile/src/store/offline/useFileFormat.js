import { useState } from 'react';

import { useSession } from '../session/SessionContext';
import { useEngineState } from './useEngineState';

/** `[format, choose]`: the format that was last chosen on this phone for a `type` of export. */
export function useFileFormat(type, first = 'csv') {
  const { engine } = useSession();
  const remembered = useEngineState(({ prefs }) => prefs.fileFormats);
  // A choice holds at once, however long the phone takes to store it, and if it cannot.
  const [chosen, setChosen] = useState({});
  const formats = { ...remembered, ...chosen };

  function choose(format) {
    setChosen({ ...chosen, [type]: format });
    engine.remember({ fileFormats: { ...formats, [type]: format } }).catch(() => {});
  }

  return [formats[type] ?? first, choose];
}
