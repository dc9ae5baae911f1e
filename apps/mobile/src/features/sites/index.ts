export { AssessmentRow, AssessmentsSection } from './AssessmentRow';
export { Photo } from './Photos';
