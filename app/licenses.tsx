export { LicensesScreen as default } from '../src/screens/LicensesScreen';
