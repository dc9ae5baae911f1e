export { PositionField } from './PositionField';
