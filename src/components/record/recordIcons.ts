import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Languages from 'lucide-react-native/icons/languages';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { RecordItemType } from '../../domain/recordItemType';

export const RECORD_ICONS: Record<RecordItemType, LucideIcon> = {
  reflection: PencilLine,
  note: PencilLine,
  translation: Languages,
  phrase: Languages,
  conversation: MessagesSquare,
  photo: Camera,
  keptPhoto: Camera,
};
