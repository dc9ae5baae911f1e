export { PositionField } from './PositionField';
export { PositionFact } from './RecordOnMap';
export { useMapSession } from './session';
