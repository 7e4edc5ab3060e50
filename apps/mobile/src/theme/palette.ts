export const lightPalette = {
  background: '#F7F4EC',
  card: '#FFFEFA',
  well: '#EEE9DC',
  raised: '#FFFEFA',
  text: '#1C2321',
  muted: '#5A625E',
  rule: '#DDD6C6',
  brand: '#0B6B57',
  brandTint: '#DCEEE6',
  onBrand: '#FFFFFF',
  arriving: '#C23B16',
  soon: '#8A5200',
  soonTint: '#FCEBC4',
  lastBus: '#6B3FA0',
  lastBusTint: '#ECE2F7',
  rail: '#1D4F91',
  sign: '#F6B73C',
  onSign: '#1C2321',
  rider: '#1F6FE5',
  scrim: '#0D1512',
  shadow: '#1C232126',
};

export type Palette = typeof lightPalette;
export type Colour = keyof Palette;

export const darkPalette: Palette = {
  background: '#141917',
  card: '#1D2421',
  well: '#27302C',
  raised: '#4B5952',
  text: '#EDEFEA',
  muted: '#A3ADA7',
  rule: '#34403A',
  brand: '#4CC3A5',
  brandTint: '#173A31',
  onBrand: '#0D1512',
  arriving: '#FF8A5C',
  soon: '#F5C466',
  soonTint: '#3D3115',
  lastBus: '#CDB0F2',
  lastBusTint: '#342848',
  rail: '#8DB8F2',
  sign: '#F6B73C',
  onSign: '#1C2321',
  rider: '#5B9BFF',
  scrim: '#000000',
  shadow: '#00000066',
};

/** The pairs of ink and fill that pills, tags and banners come in. */
export const tones = {
  plain: { ink: 'muted', fill: 'well' },
  brand: { ink: 'brand', fill: 'brandTint' },
  soon: { ink: 'soon', fill: 'soonTint' },
  urgent: { ink: 'onBrand', fill: 'arriving' },
  lastBus: { ink: 'lastBus', fill: 'lastBusTint' },
  sign: { ink: 'onSign', fill: 'sign' },
} as const satisfies Record<string, { ink: Colour; fill: Colour }>;
export type Tone = keyof typeof tones;
