import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Bell from 'lucide-react-native/icons/bell';
import Bot from 'lucide-react-native/icons/bot';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Eye from 'lucide-react-native/icons/eye';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import Flag from 'lucide-react-native/icons/flag';
import Folder from 'lucide-react-native/icons/folder';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderX from 'lucide-react-native/icons/folder-x';
import Image from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Inbox from 'lucide-react-native/icons/inbox';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Square from 'lucide-react-native/icons/square';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';

export const icons = {
  arrowDown: ArrowDown,
  arrowUp: ArrowUp,
  bell: Bell,
  bot: Bot,
  calendar: Calendar,
  calendarOff: CalendarX,
  check: Check,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  close: X,
  cloudAlert: CloudAlert,
  cloudDownload: CloudDownload,
  directory: Folder,
  directoryMissing: FolderX,
  directoryMove: FolderInput,
  directoryOpen: FolderOpen,
  eye: Eye,
  file: FileText,
  fileAlert: FileExclamationPoint,
  files: Files,
  flag: Flag,
  grid: LayoutGrid,
  image: Image,
  imageOff: ImageOff,
  inbox: Inbox,
  info: Info,
  listChecks: ListChecks,
  listTodo: ListTodo,
  lock: Lock,
  message: MessageSquare,
  mic: Mic,
  micOff: MicOff,
  plus: Plus,
  question: MessageCircleQuestionMark,
  refresh: RefreshCw,
  search: Search,
  settings: Settings,
  star: Star,
  stop: Square,
  tag: Tag,
  trash: Trash2,
  warning: TriangleAlert,
  wifiOff: WifiOff,
};

export type IconName = keyof typeof icons;
