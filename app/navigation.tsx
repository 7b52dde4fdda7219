export { NavigationScreen as default } from '../src/screens/NavigationScreen';
