export { checkout } from '../../../src/services/checkout';
