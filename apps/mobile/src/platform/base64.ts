// In native code, since Hermes takes seconds over a few megabytes.
export { fromByteArray as toBase64 } from 'react-native-quick-base64';
