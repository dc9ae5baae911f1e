export { PositionField } from './PositionField';
export { PositionFact } from './RecordOnMap';
