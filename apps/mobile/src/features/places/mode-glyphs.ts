import BusFront from 'lucide-react-native/icons/bus-front';
import Ship from 'lucide-react-native/icons/ship';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import TramFront from 'lucide-react-native/icons/tram-front';

export const MODE_GLYPHS = {
  bus: BusFront,
  metro: TrainFrontTunnel,
  ferry: Ship,
  tra: TramFront,
  thsr: TrainFront,
};
