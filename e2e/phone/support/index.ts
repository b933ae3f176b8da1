export { startCompany } from '../../support/company';
export { openPhone } from './phone';
