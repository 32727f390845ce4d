export {
  useDiscardFile,
  useMediaFile,
  useOpenFile,
  usePickFiles,
  usePlaintextUri,
  useSaveFile,
  useShareFile,
  useTransfer,
} from './files';
export type { FileSource } from './files';
export { useGifs, useGifUri, useImportGif } from './gifs';
export { usePosition } from './position';
export { usePlayback, useStopSound, useVoiceRecording } from './sound';
