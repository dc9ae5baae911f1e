export { PromiseRow, PromisesSection } from './PromiseRow';
