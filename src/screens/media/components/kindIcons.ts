import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlay from 'lucide-react-native/icons/image-play';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import type { IconComponent } from '../../../components';
import type { MediaKind } from '../../../modules/media/types';

export const KIND_ICONS: Record<MediaKind, IconComponent> = {
  document: FileText,
  gif: ImagePlay,
  photo: ImageIcon,
  video: Video,
  voice: Mic,
};
