export const MissionCard = () => null;
