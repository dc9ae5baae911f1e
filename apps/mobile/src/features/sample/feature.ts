import type { Feature } from '../../navigation/feature';
import { SampleSettings } from './Sample';

export const sample: Feature = { Settings: SampleSettings };
