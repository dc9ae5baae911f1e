// The package's own declarations describe a different module.
declare module 'geographiclib-mgrs' {
  const MGRS: {
    forward(position: [number, number], digits: number): string;
    toPoint(grid: string, centre: boolean): [number, number];
  };
  export default MGRS;
}

declare module 'geographiclib-mgrs/src/transverse-mercator.mjs' {
  const TransverseMercator: {
    UTM(): {
      forward(meridian: number, lat: number, lon: number): { x: number; y: number };
      reverse(meridian: number, x: number, y: number): { lat: number; lon: number };
    };
  };
  export default TransverseMercator;
}
