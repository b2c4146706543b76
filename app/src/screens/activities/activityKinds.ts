import BookOpen from 'lucide-react-native/icons/book-open';
import Bus from 'lucide-react-native/icons/bus';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Palette from 'lucide-react-native/icons/palette';
import Volleyball from 'lucide-react-native/icons/volleyball';

export const ACTIVITY_KINDS = [
  'cultural',
  'sports',
  'scientific',
  'arts',
  'trip',
  'community',
] as const;

export const ACTIVITY_STYLES = {
  cultural: { icon: BookOpen, tone: 'accent' },
  sports: { icon: Volleyball, tone: 'success' },
  scientific: { icon: FlaskConical, tone: 'info' },
  arts: { icon: Palette, tone: 'danger' },
  trip: { icon: Bus, tone: 'warning' },
  community: { icon: HeartHandshake, tone: 'success' },
} as const;
