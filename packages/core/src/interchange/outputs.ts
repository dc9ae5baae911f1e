export const FORMATS = {
  kml: {
    label: 'KML',
    extension: 'kml',
    mime: 'application/vnd.google-earth.kml+xml',
    use: 'For Google Earth and most map apps.',
  },
  atak: {
    label: 'ATAK package',
    extension: 'zip',
    mime: 'application/zip',
    use: 'A data package of neutral markers and shapes. Polygons lose their holes.',
  },
  geojson: {
    label: 'GeoJSON',
    extension: 'geojson',
    mime: 'application/geo+json',
    use: 'For QGIS, ArcGIS and web maps.',
  },
  csv: { label: 'CSV', extension: 'csv', mime: 'text/csv', use: 'For Excel, with latitude, longitude and MGRS.' },
};

export type Format = keyof typeof FORMATS;
