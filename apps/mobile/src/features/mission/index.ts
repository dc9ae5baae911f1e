export { MissionCard } from './MissionCard';
export { ObjectivesField } from './ObjectivesField';
