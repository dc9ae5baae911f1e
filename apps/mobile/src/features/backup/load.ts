export const loadParcels = () => import('./parcels');

export type Parcels = Awaited<ReturnType<typeof loadParcels>>;
