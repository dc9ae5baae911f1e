export { AssessmentRow, AssessmentsSection } from './AssessmentRow';
