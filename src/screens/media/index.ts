export { AttachmentPreviews } from './components/AttachmentPreviews';
export { AttachmentSheet } from './components/AttachmentSheet';
export { LocationBubble } from './components/LocationBubble';
export { MediaBubble } from './components/MediaBubble';
export { VoicePlayer } from './components/VoicePlayer';
export { VoiceRecorder } from './components/VoiceRecorder';
