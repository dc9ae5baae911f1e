// The package's own declarations describe a different module.
declare module 'geographiclib-mgrs' {
  const MGRS: {
    forward(position: [number, number], digits: number): string;
    toPoint(grid: string, centre: boolean): [number, number];
  };
  export default MGRS;
}
