// The package's own declarations describe a different module.
declare module 'geographiclib-mgrs' {
  const MGRS: {
    forward(position: [number, number], digits: number): string;
    toPoint(grid: string, centre: boolean): [number, number];
    UTMUPS: {
      forward(lat: number, lon: number, zone: number, strict: boolean): { x: number; y: number };
      reverse(zone: number, north: boolean, x: number, y: number, strict: boolean): { lat: number; lon: number };
    };
  };
  export default MGRS;
}
