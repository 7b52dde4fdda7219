export { MapScreen as default } from '../../src/screens/MapScreen';
