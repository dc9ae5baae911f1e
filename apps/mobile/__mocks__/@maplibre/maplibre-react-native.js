const { useEffect } = require('react');

const part = () => (props) => props.children ?? null;

function LoadingMap({ onDidFinishLoadingStyle, children }) {
  useEffect(() => void onDidFinishLoadingStyle());
  return children;
}

module.exports = {
  Map: LoadingMap,
  Camera: part(),
  GeoJSONSource: part(),
  Layer: part(),
  LocationManager: { addListener: jest.fn(), removeListener: jest.fn() },
};
