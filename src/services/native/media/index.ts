import type { MediaDevice } from '../../device/media';
import { nativeFileExporter } from './fileExporter';
import { nativeFileSystem } from './fileSystem';
import { nativeGeolocation } from './geolocation';
import { nativePickers } from './pickers';
import { nativeSoundPlayer, nativeSoundRecorder } from './sound';
import { nativeThumbnailer } from './thumbnailer';

export function createNativeMediaDevice(): MediaDevice {
  return {
    fileExporter: nativeFileExporter,
    files: nativeFileSystem,
    geolocation: nativeGeolocation,
    pickers: nativePickers,
    soundPlayer: nativeSoundPlayer,
    soundRecorder: nativeSoundRecorder,
    thumbnailer: nativeThumbnailer,
  };
}
