import type { Column } from './table/header';

const column = (label: string, names: string, tags = ''): Column & { label: string } => ({
  label,
  names: names.split(', '),
  tags: tags ? tags.split(' ') : [],
});

const NAMED = '\\b(person|leader|contact|point|site|facility|school|clinic)';

/** What a sheet of people or places may hold, as English, French, Spanish and Arabic sheets and address books head it. */
export const COLUMNS = {
  name: {
    ...column(
      'Name',
      'name, names, full name, full names, contact name, display name, name and surname, site name, facility name, focal point, contact person, point of contact, POC, contact, label, site, facility, callsign, nom, nom complet, nom et prénom, nombre, nombre completo, الاسم',
      '#contact+name #loc+name',
    ),
    pattern: new RegExp(`^names? of .*${NAMED}$|${NAMED} name$`),
    holds: { contact: /^(?![^@]*@)\P{L}*\p{L}/u },
  },
  givenName: column('First name', 'first name, given name, forename, first, prénom'),
  familyName: column('Last name', 'last name, family name, surname, last, nom de famille, apellido, apellidos'),
  type: column('Type', 'type, site type, facility type, type of site, category, amenity, tipo, النوع', '#loc+type'),
  role: column(
    'Role',
    'role, job title, function, designation, organization title, organization 1 title, position, title, fonction, poste, cargo, الوظيفة',
    '#contact+role #contact+title #contact+position',
  ),
  organisation: column(
    'Organisation',
    'organisation, organization, organisation name, organization name, organization 1 name, org, agency, company, organización, المنظمة',
    '#org+name #org',
  ),
  phone: {
    ...column(
      'Phone',
      'phone, phones, phone number, phone no, telephone, telephone number, tel, contact number, phone 1, phone 1 value, business phone, teléfono, الهاتف, contact',
      '#contact+phone #contact+tel',
    ),
    holds: { contact: /^\+?[\d\s()/.,;-]{7,}$/ },
  },
  otherPhone: column(
    'Second phone',
    'mobile, mobile phone, mobile number, cell, cell phone, phone 2, phone 2 value, WhatsApp, portable, móvil, celular',
    '#contact+phone',
  ),
  email: {
    ...column(
      'Email',
      'email, email address, email 1 value, mail, courriel, correo, correo electrónico, contact',
      '#contact+email',
    ),
    holds: { contact: /@/ },
  },
  languages: column('Languages', 'languages, language, langues, langue, idiomas, idioma'),
  place: column(
    'Place',
    'place, location, village, town, city, address, district, lieu, localité, ville, lugar, المكان',
    '#loc+name #adm4 #adm3 #adm2 #adm1',
  ),
  lat: {
    ...column('Latitude', 'latitude, lat, GPS latitude, lat dd, y, point y, latitud, خط العرض', '#geo+lat'),
    pattern: /^(?!.*\b(lon|lng|min|sec|dir|hem|ref)).*\blat(itude)?\b/,
  },
  lon: {
    ...column(
      'Longitude',
      'longitude, lon, long, lng, GPS longitude, lon dd, long dd, x, point x, longitud, خط الطول',
      '#geo+lon',
    ),
    pattern:
      /^(?!.*\b(lat|min|sec|dir|hem|ref))(.*\b(lon|lng|longitude)\b|(gps|geo|site|location|point) long$|long (dd|deg|[ew]\b))/,
  },
  grid: {
    ...column(
      'Grid or coordinates',
      'MGRS, grid, MGRS grid, grid reference, grid ref, grid location, grid coordinate, grid coordinates, GPS location, geopoint, coordinates, coords, GPS, GPS coordinates, lat lon, lat long, coordonnées, coordenadas',
      '#geo+mgrs #geo+coord',
    ),
    pattern: /\bmgrs\b|digit grid|\blat\w* (lon|lng)|\b(lon|lng)\w* lat/,
  },
  wkt: column('Shape (WKT)', 'WKT, geometry, the geom'),
  notes: column(
    'Notes',
    'notes, note, remarks, comments, comment, description, commentaires, notas, observaciones, ملاحظات',
    '#meta+comments #description',
  ),
};

export type ColumnKey = keyof typeof COLUMNS;
