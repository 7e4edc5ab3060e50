import BusFront from 'lucide-react-native/icons/bus-front';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import TramFront from 'lucide-react-native/icons/tram-front';

export const MODE_GLYPHS = {
  bus: BusFront,
  metro: TrainFrontTunnel,
  tra: TramFront,
  thsr: TrainFront,
};
