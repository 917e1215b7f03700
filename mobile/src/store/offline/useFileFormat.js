import { useSession } from '../session/SessionContext';
import { useEngineState } from './useEngineState';

/** `[format, choose]`: the format that was last chosen on this phone for a `type` of export. */
export function useFileFormat(type, first = 'csv') {
  const { engine } = useSession();
  const formats = useEngineState(({ prefs }) => prefs.fileFormats);
  const choose = (format) => engine.remember({ fileFormats: { ...formats, [type]: format } });
  return [formats?.[type] ?? first, choose];
}
