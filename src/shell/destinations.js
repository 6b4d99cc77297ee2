import CalendarDays from '@lucide/icons/icons/calendar-days';
import ChartLine from '@lucide/icons/icons/chart-line';
import Download from '@lucide/icons/icons/download';
import LayoutGrid from '@lucide/icons/icons/layout-grid';
import MessageCircle from '@lucide/icons/icons/message-circle';
import Radio from '@lucide/icons/icons/radio';
import Salad from '@lucide/icons/icons/salad';
import Settings from '@lucide/icons/icons/settings';
import Sun from '@lucide/icons/icons/sun';
import Users from '@lucide/icons/icons/users';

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
