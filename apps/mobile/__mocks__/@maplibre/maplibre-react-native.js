const part = () => (props) => props.children ?? null;

module.exports = {
  Map: part(),
  Camera: part(),
  GeoJSONSource: part(),
  Layer: part(),
  LocationManager: { addListener: jest.fn(), removeListener: jest.fn() },
};
