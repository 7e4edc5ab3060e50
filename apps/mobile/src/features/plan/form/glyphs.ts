import Bookmark from 'lucide-react-native/icons/bookmark';
import Briefcase from 'lucide-react-native/icons/briefcase';
import BusFront from 'lucide-react-native/icons/bus-front';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import TramFront from 'lucide-react-native/icons/tram-front';
import type { Glyph } from '../../../kit/index.ts';
import type { TripEnd } from '../trip.ts';

const GLYPHS = {
  home: House,
  work: Briefcase,
  saved: Bookmark,
  address: MapPin,
  bus: BusFront,
  metro: TrainFrontTunnel,
  tra: TramFront,
  thsr: TrainFront,
};

export function glyphOfEnd(end: TripEnd | undefined): Glyph {
  return end === 'here' ? LocateFixed : GLYPHS[end?.kind ?? 'address'];
}
