import type {Geocoder} from '../../services/interfaces/geocoder';

export const fakeGeocoder: Geocoder = {
  reverse: async () => ({
    houseNumber: '6',
    street: 'Orchard Lane',
    shortAddress: '6 Orchard Lane',
    fullAddress: '6 Orchard Lane, Easton, Bristol BS5 6AB',
  }),
};
