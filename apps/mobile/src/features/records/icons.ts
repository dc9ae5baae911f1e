import Activity from 'lucide-react-native/icons/activity';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Building2 from 'lucide-react-native/icons/building-2';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Handshake from 'lucide-react-native/icons/handshake';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Layers from 'lucide-react-native/icons/layers';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListTodo from 'lucide-react-native/icons/list-todo';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Milestone from 'lucide-react-native/icons/milestone';
import User from 'lucide-react-native/icons/user';
import type { Glyph } from '../../ui/Icon';

const ICONS: Record<string, Glyph> = {
  contact: User,
  engagement: Handshake,
  finding: Lightbulb,
  task: ListTodo,
  mission: Flag,
  objective: Milestone,
  overlay: MapPinned,
  promise: HeartHandshake,
  thread: MessageSquareText,
  workout: Dumbbell,
  fitnessTest: Activity,
  deck: Layers,
  quizResult: Layers,
  checklist: ListChecks,
  inspection: ListChecks,
  validation: BadgeCheck,
  site: Building2,
  assessment: ClipboardCheck,
};

export const iconOf = (kind: string) => ICONS[kind] ?? FileText;
