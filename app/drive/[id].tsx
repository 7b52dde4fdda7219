export { DriveSummaryScreen as default } from '../../src/screens/DriveSummaryScreen';
