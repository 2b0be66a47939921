export { isNightAt, placeAt, waypointsOf } from './route';
export { prepareSearch, searchTowns } from './search';
export { townAt } from './nearby';
