export { citiesWithProviders, nearestCity, searchCities } from './cities';
export { discover, getProvider } from './providers';
