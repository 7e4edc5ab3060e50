import type { MetroSystemId } from '../systems.ts';
import type { DiagramPlan } from './notation.ts';

const TAIPEI: DiagramPlan = {
  hub: 'TRTC-BL12',
  zoom: 0.8,
  lines: {
    'TRTC-BL': {
      title: '-22,25',
      strokes: [
        `BL01:-22,23.25:w BL05:-22,15.25:w -22,14 BL06:-20.5,12.5:nw BL07:-18,10:e BL08:-14,6:se
         BL10:-10,2:se -8,0 BL11:-6,0:ne BL12:0,0:ne BL13:4,0:s BL14:8,0:ne BL15:14,0:ne
         BL16:17.5,0:s/n BL19:27,0:n 29,0 BL20:30,-1:se BL22:34,-5:se 35,-6 BL23:35,-8:e`,
      ],
    },
    'TRTC-BR': {
      title: '26.5,23.75',
      strokes: [
        `BR01:26.5,22:ne BR07:15.5,11:ne 14,9.5 BR08:14,8:e BR09:14,5:ne BR10:14,0:ne BR11:14,-5:ne
         BR12:14,-9.5:e BR14:14,-14.5:e 14,-16 16,-18 BR15:17.5,-18:n BR20:31.5,-18:n 33,-18 35,-16
         BR21:35,-14.75:e BR23:35,-10.5:e BR24:35,-8:e`,
      ],
    },
    'TRTC-G': {
      title: '12,30',
      strokes: [
        `G01:12,28:e G03:12,24:e G04:12,21:e G05:12,18.25:e 12,17 G06:10.5,15.5:ne G08:6.5,11.5:ne
         G09:4,9:e G10:0,5:ne G11:-3.5,5:s -6,5 G12:-6,0:ne G13:-6,-3:w -6,-5 G14:0,-5:ne
         G15:8,-5:ne G16:14,-5:ne G17:18.5,-5:s G19:26,-5:s`,
        'G03:12,24:e G03A:8,24:s',
      ],
    },
    'TRTC-O': {
      title: '-3,26',
      strokes: [
        `O01:-3,24:e O02:-3,21:ne -3,16 O03:-1.5,14.5:nw O04:1.25,11.75:nw O05:4,9:e O06:8,5:ne
         O07:8,0:ne O08:8,-5:ne O09:8,-9:e 8,-11 O10:5,-11:n O11:0,-11:nw O12:-4.5,-11:s -7,-11
         O13:-8.5,-9.5:nw O15:-13,-5:se O16:-15.5,-2.5:se O17:-18,0:nw O18:-20.5,2.5:nw
         O21:-26,8:nw`,
        'O12:-4.5,-11:s -7,-11 O50:-9.5,-13.5:ne O54:-17,-21:ne',
      ],
    },
    'TRTC-R': {
      title: '-23,-37.25',
      strokes: [
        `R02:26,5:s R04:18,5:s R05:14,5:ne R06:11,5:s R07:8,5:ne R08:0,5:ne R09:0,2.65:w R10:0,0:ne
         R11:0,-5:ne R12:0,-8:e R13:0,-11:nw R14:0,-14.25:e R19:0,-24:e 0,-25 R20:-1.5,-26.5:ne
         R21:-3.25,-28.25:ne -5,-30 R22:-7,-30:s R25:-16,-30:s -18,-30 R26:-19,-31:sw
         R27:-21,-33:ne R28:-23,-35:nw`,
        'R22:-7,-30:s R22A:-7,-32.5:e',
      ],
    },
    'NTMC-Y': {
      title: '-19,-9.5',
      strokes: [
        `Y07:12,21:e Y08:8,21:n Y09:4.25,21:s Y11:-3,21:ne Y12:-8,21:n -11,21 Y13:-12.5,19.5:ne
         Y15:-16.5,15.5:ne -18,14 Y16:-18,10:e Y17:-18,6:w Y18:-18,0:nw Y19:-18,-4:w Y20:-18,-7:w`,
      ],
    },
  },
  walks: [['TRTC-BL08', 'NTMC-Y17']],
};

const NEW_TAIPEI: DiagramPlan = {
  hub: 'NTMC-Y13',
  zoom: 0.48,
  lines: {
    'NTDLRT-V': {
      title: '1,-6.75',
      strokes: [
        `V01:14,14:e V02:14,11.5:e V06:14,3.5:e 14,2 12,0 V07:10.5,0:n/s V09:3.5,0:s 1,0
         V10:1,-2.75:e V11:1,-5:e`,
        'V09:3.5,0:s 0,0 V28:-1,1:nw -2,2 V27:-2,3.5:e V26:-2,5.5:e',
      ],
    },
    'NTMC-Y': {
      title: '1,11.5',
      strokes: [
        `Y07:20,35:n Y08:16.5,35:n Y09:13.25,35:s Y10:10,35:s 8.5,35 Y11:7.25,33.75:ne Y12:5,31.5:ne
         Y14:1.5,28:ne 0,26.5 Y15:0,25.25:e Y20:0,14:e`,
      ],
    },
    'NTALRT-K': {
      title: '6,53.75',
      strokes: [
        'K01:6,51.5:se K06:15.5,42:se 16.5,41 K07:16.5,40:e K08:16.5,37.75:e K09:16.5,35:n',
      ],
    },
  },
  walks: [],
};

const TAOYUAN: DiagramPlan = {
  hub: 'TYMC-A4',
  zoom: 0.85,
  lines: {
    'TYMC-A': {
      title: '6,-2.75',
      strokes: [
        `A1:6,0:e A2:6,3.25:e A3:6,6:e 6,7.75 A4:4.5,9.25:se 3,10.75 A5:3,12.25:e A9:3,21:e 3,22.5
         A10:1.5,24:se 0,25.5 A11:0,27:e A22:0,49:e`,
      ],
    },
  },
  walks: [],
};

const TAICHUNG: DiagramPlan = {
  hub: 'TMRT-G5',
  zoom: 0.85,
  lines: {
    'TMRT-G': {
      title: '2,-3.75',
      strokes: [
        `G0:6,0:n 4,0 G3:3,1:se G4:1,3:se 0,4 G5:0,6:e G14:0,28:e 0,29 G15:-1,30:se
         G17:-4.5,33.5:se`,
      ],
    },
  },
  walks: [],
};

const KAOHSIUNG: DiagramPlan = {
  hub: 'KRTC-R10',
  zoom: 0.5,
  lines: {
    'KRTC-R': {
      title: '5.5,31.5',
      strokes: [
        `R3:5.5,29.5:ne R4A:1.5,25.5:ne 0,24 R5:0,23:w R6:0,17:ne R7:0,12.75:e R10:0,0:ne
         R11:0,-6:e R12:0,-12:e R13:0,-19:ne R14:0,-21.5:e R17:0,-27.75:e 0,-29 R18:-1,-30:ne R20:-5,-34:ne -6,-35
         R21:-6,-36.5:w RK1:-6,-47:w`,
      ],
    },
    'KRTC-O': {
      title: '31.5,9.25',
      strokes: [
        `O1:-15,0:w O2:-10,0:s O5:0,0:ne O6:4.25,0:s O7:8.75,0:s O8:14,0:s O9:17.5,0:n/s
         O11:24,0:n 25.5,0 O12:27,1.5:sw OT1:32.5,7:sw`,
      ],
    },
    'KLRT-C': {
      title: '-7.25,-9',
      strokes: [
        `C1:10.5,17.5:se 9,19 C2:6,19:s C3:2,19:s C4:-2.25,19:s -4,19 C5:-5,18:sw C10:-14,9:sw -15,8
         C11:-15,6.75:w C13:-15,2.5:w C14:-15,0:w C15:-15,-2.5:w C20:-15,-12.75:w -15,-14
         C21A:-14,-15:nw -12,-17 C21:-10.5,-17:n/s C23:-3.75,-17:n C24:2,-17:s C25:6,-17:n 8,-17
         C26:9.25,-15.75:ne C27:11,-14:ne 12,-13 C28:12,-11.5:e C32:12,-2:w C33:12,4:e C37:12,14:e
         12,16 C1:10.5,17.5:se`,
      ],
    },
  },
  walks: [
    ['KRTC-R6', 'KLRT-C3'],
    ['KRTC-R13', 'KLRT-C24'],
    ['KRTC-O8', 'KLRT-C32'],
  ],
};

export const PLANS: Record<MetroSystemId, DiagramPlan> = {
  TRTC: TAIPEI,
  NTMC: NEW_TAIPEI,
  TYMC: TAOYUAN,
  TMRT: TAICHUNG,
  KRTC: KAOHSIUNG,
};
