export { type City, loadCity } from './city/load-city.ts';
export { startDevelopmentServer } from './start-development-server.ts';
