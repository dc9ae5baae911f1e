// First, so that Expo's own globals are in place before one of them is replaced.
import 'expo';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { install } from 'react-native-quick-crypto';

// Hermes has no WebCrypto. Sealing and record ids need it, so this runs before anything else is imported.
install();

// Expo's decoder knows only UTF-8. Fonts name themselves in ASCII and UTF-16, and Windows saves files in others.
Object.assign(globalThis, { TextDecoder });
