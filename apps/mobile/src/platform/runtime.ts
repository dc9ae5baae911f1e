import { install } from 'react-native-quick-crypto';

// Hermes has no WebCrypto. Sealing and record ids need it, so this runs before anything else is imported.
install();
