import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Delete from 'lucide-react-native/icons/delete';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Flag from 'lucide-react-native/icons/flag';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Percent from 'lucide-react-native/icons/percent';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Table2 from 'lucide-react-native/icons/table-2';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { type ColorName, useColors } from './theme';

const GLYPHS = {
  add: Plus,
  back: ChevronLeft,
  backspace: Delete,
  bell: Bell,
  bellOff: BellOff,
  car: Car,
  change: ArrowLeftRight,
  checked: CircleCheck,
  close: X,
  document: FileText,
  down: ChevronDown,
  download: Download,
  edit: Pencil,
  fingerprint: FingerprintPattern,
  flag: Flag,
  hidden: EyeOff,
  history: History,
  info: Info,
  key: KeyRound,
  lock: Lock,
  missing: SearchX,
  mortgage: House,
  next: ChevronRight,
  other: Banknote,
  pause: CirclePause,
  percent: Percent,
  personal: UserRound,
  ranking: ListOrdered,
  receipt: ReceiptText,
  remove: Trash,
  restore: ArchiveRestore,
  review: CalendarClock,
  savings: PiggyBank,
  settings: Settings,
  share: Share,
  shield: ShieldCheck,
  sliders: SlidersHorizontal,
  spreadsheet: FileSpreadsheet,
  table: Table2,
  target: Target,
  tick: Check,
  trend: TrendingUp,
  unchecked: Circle,
  up: ChevronUp,
  wallet: Wallet,
  warning: TriangleAlert,
};

export type GlyphName = keyof typeof GLYPHS;

interface GlyphProps {
  name: GlyphName;
  color?: ColorName;
  size?: number;
}

/** A line icon. It is decoration: whatever holds it carries the name. */
export function Glyph({ name, color = 'primary', size = 20 }: GlyphProps) {
  const Drawing = GLYPHS[name];
  return (
    <View aria-hidden>
      <Drawing color={useColors()[color]} size={size} strokeWidth={1.9} />
    </View>
  );
}
