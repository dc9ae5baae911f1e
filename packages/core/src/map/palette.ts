const day = {
  blank: '#EAE9E1',
  land: '#F3F1E7',
  water: '#B9D5E3',
  green: '#D5E2C1',
  farm: '#EAEBCF',
  town: '#E9E4D8',
  building: '#D6CFC0',
  casing: '#C4BDAC',
  road: '#FFFFFF',
  highway: '#F5D98F',
  border: '#8F8A9B',
  text: '#2B3029',
  muted: '#586054',
  halo: '#FFFFFF',
  grid: '#1F5675',
  cluster: '#1B1F1A',
  onCluster: '#FFFFFF',
  rasterBrightness: 1,
};

export type Palette = typeof day;

const night: Palette = {
  blank: '#161A13',
  land: '#22271F',
  water: '#11222C',
  green: '#22321F',
  farm: '#2A2E1F',
  town: '#2A2E27',
  building: '#3B4036',
  casing: '#161A13',
  road: '#535A4C',
  highway: '#7D6F43',
  border: '#7C7889',
  text: '#DDE1D6',
  muted: '#A3AB9B',
  halo: '#11140F',
  grid: '#93C6E4',
  cluster: '#C9CEC1',
  onCluster: '#11140F',
  rasterBrightness: 0.55,
};

export const PALETTES = { day, night };
