export { startCompany } from '../../support/company';
export { openDevice } from './device';
