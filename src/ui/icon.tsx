// One import for each icon, because the package's index would bring in all of them.
import AppWindow from 'lucide-react-native/icons/app-window';
import Apple from 'lucide-react-native/icons/apple';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bike from 'lucide-react-native/icons/bike';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Bus from 'lucide-react-native/icons/bus';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Clock from 'lucide-react-native/icons/clock';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Footprints from 'lucide-react-native/icons/footprints';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hand from 'lucide-react-native/icons/hand';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hash from 'lucide-react-native/icons/hash';
import Inbox from 'lucide-react-native/icons/inbox';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Luggage from 'lucide-react-native/icons/luggage';
import Minus from 'lucide-react-native/icons/minus';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pencil from 'lucide-react-native/icons/pencil';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Plus from 'lucide-react-native/icons/plus';
import Puzzle from 'lucide-react-native/icons/puzzle';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Signpost from 'lucide-react-native/icons/signpost';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Smile from 'lucide-react-native/icons/smile';
import Sofa from 'lucide-react-native/icons/sofa';
import Star from 'lucide-react-native/icons/star';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Table2 from 'lucide-react-native/icons/table-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Trees from 'lucide-react-native/icons/trees';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import VolumeX from 'lucide-react-native/icons/volume-x';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import { useColours, type Tone } from './theme';

const ICONS = {
  AppWindow,
  Apple,
  ArrowLeft,
  ArrowRight,
  Bike,
  BookOpenText,
  Briefcase,
  Bus,
  CalendarCheck,
  ChartColumn,
  Check,
  ChevronRight,
  CircleCheck,
  ClipboardPaste,
  Clock,
  CloudSun,
  Download,
  FileText,
  Footprints,
  GraduationCap,
  Hand,
  HardDrive,
  Hash,
  Inbox,
  Info,
  KeyRound,
  Keyboard,
  Landmark,
  Layers,
  ListPlus,
  Luggage,
  Minus,
  Music,
  Palette,
  PawPrint,
  Pencil,
  PersonStanding,
  Plus,
  Puzzle,
  RotateCcw,
  Search,
  SearchX,
  Settings,
  Share2,
  Shirt,
  ShoppingBasket,
  Signpost,
  Siren,
  Smartphone,
  Smile,
  Sofa,
  Star,
  Stethoscope,
  Table2,
  Trash2,
  Trees,
  TrendingUp,
  TriangleAlert,
  Undo2,
  Upload,
  Users,
  Utensils,
  VolumeX,
  Wallet,
  X,
};

export type IconName = keyof typeof ICONS;

export interface IconProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  filled?: boolean;
}

export function Icon({ icon, tone = 'muted', size = 22, filled }: IconProps) {
  const Shape = ICONS[icon];
  const colour = useColours()[tone];
  return (
    <Shape
      aria-hidden
      color={colour}
      fill={filled ? colour : 'none'}
      size={size}
      strokeWidth={1.75}
      style={{ flexShrink: 0 }}
    />
  );
}
