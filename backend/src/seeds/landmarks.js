const landmark = (label, lat, lng, tags) => ({ label, lat, lng, tags });
const SQUARE = { place: 'square' };

/** Positions are approximate, on the side where a car would stop. */
export const TAGGED_LANDMARKS = [
  landmark('Central Station', 57.7087, 11.9733, {
    railway: 'station',
    alt_name: 'Göteborg Centralstation;Centralen',
  }),
  landmark('Liseberg', 57.6968, 11.9905, { tourism: 'theme_park' }),
  landmark('Järntorget', 57.6997, 11.9527, SQUARE),
  landmark('Götaplatsen', 57.6972, 11.9794, SQUARE),
  landmark('Gothenburg Opera', 57.7104, 11.9639, {
    amenity: 'theatre',
    alt_name: 'Göteborgsoperan',
  }),
  landmark('Ullevi', 57.7059, 11.9855, { leisure: 'stadium' }),
  landmark('Scandinavium', 57.6992, 11.9868, { leisure: 'stadium' }),
  landmark('Universeum', 57.6957, 11.9884, { tourism: 'museum' }),
  landmark('Nordstan', 57.7088, 11.9692, { shop: 'mall' }),
  landmark('Feskekörka', 57.7011, 11.9578, { amenity: 'marketplace', alt_name: 'Fish Church' }),
  landmark('Haga Church', 57.6989, 11.9622, { tourism: 'attraction', alt_name: 'Hagakyrkan' }),
  landmark('Skansen Kronan', 57.696, 11.9554, { tourism: 'attraction' }),
  landmark('Slottsskogen', 57.6893, 11.9505, { leisure: 'park' }),
  landmark('Botanical Garden', 57.6829, 11.9503, {
    tourism: 'attraction',
    alt_name: 'Botaniska trädgården',
  }),
  landmark('Sahlgrenska Hospital', 57.6838, 11.9606, {
    amenity: 'hospital',
    alt_name: 'Sahlgrenska sjukhuset',
  }),
  landmark('Chalmers University', 57.6896, 11.9736, { amenity: 'university' }),
  landmark('Masthugg Church', 57.6973, 11.9356, {
    tourism: 'attraction',
    alt_name: 'Masthuggskyrkan',
  }),
  landmark('Maritime Museum', 57.6989, 11.9333, { tourism: 'museum', alt_name: 'Sjöfartsmuseet' }),
  landmark('Mariaplan', 57.6885, 11.9216, SQUARE),
  landmark('Lindholmen Science Park', 57.7069, 11.9385, { amenity: 'conference_centre' }),
  landmark('Eriksberg Crane', 57.7001, 11.9138, {
    tourism: 'attraction',
    alt_name: 'Eriksbergskranen',
  }),
  landmark('Backaplan', 57.7235, 11.9524, { shop: 'mall' }),
];

export const LANDMARKS = TAGGED_LANDMARKS.map(({ label, lat, lng }) => ({ label, lat, lng }));
