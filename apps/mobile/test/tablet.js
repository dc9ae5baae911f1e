// Imported before the app, which reads the screen's size once.
const tablet = { width: 1180, height: 820, scale: 2, fontScale: 1 };
require('react-native').Dimensions.set({ window: tablet, screen: tablet });
