const { View } = require('react-native');

module.exports = { Map: View, Camera: () => null, GeoJSONSource: View, Layer: View };
