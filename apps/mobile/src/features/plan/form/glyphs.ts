import Bookmark from 'lucide-react-native/icons/bookmark';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { Glyph } from '../../../kit/index.ts';
import { MODE_GLYPHS } from '../../places/mode-glyphs.ts';
import type { TripEnd } from '../trip.ts';

const GLYPHS = {
  home: House,
  work: Briefcase,
  saved: Bookmark,
  address: MapPin,
  ...MODE_GLYPHS,
};

export function glyphOfEnd(end: TripEnd | undefined): Glyph {
  return end === 'here' ? LocateFixed : GLYPHS[end?.kind ?? 'address'];
}
