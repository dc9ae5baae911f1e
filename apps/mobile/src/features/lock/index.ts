export { LockScreen } from './LockScreen';
export { Onboarding } from './Onboarding';
export { NewPinFields, newPinSchema, PinField } from './PinField';
export { PinSheet } from './PinSheet';
export { StartupProblem, Unreadable } from './Problems';
export { WipeWordField, wipeWord } from './WipeWord';
