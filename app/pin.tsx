export { PinLinkScreen as default } from '../src/screens/PinLinkScreen';
