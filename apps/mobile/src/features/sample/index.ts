export { LoadSampleButton } from './Sample';
