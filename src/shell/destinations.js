import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Download from 'lucide-react-native/icons/download';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Radio from 'lucide-react-native/icons/radio';
import Salad from 'lucide-react-native/icons/salad';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';

export const TAB_ICONS = { Today: Sun, Library: LayoutGrid, Nutrition: Salad, Community: Users };

/** The side rail has room for the screens that a phone reaches from a tab. */
export const RAIL_ICONS = {
  ...TAB_ICONS,
  Programs: CalendarDays,
  Live: Radio,
  Progress: ChartLine,
  Downloads: Download,
  Messages: MessageCircle,
  Settings,
};
