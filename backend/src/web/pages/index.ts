import type { Page } from '../page';
import { absencesPage } from './absences';
import { downloadsPage } from './downloads';
import { holidaysPage } from './holidays';
import { peopleImportPage, projectsImportPage } from './imports';
import { overviewPage } from './overview';
import { peoplePage } from './people';
import { personPage } from './person';
import { projectPage, projectsPage } from './projects';
import { receiptImagePage, receiptPage } from './receipt';
import { receiptsPage } from './receipts';
import { sendPage } from './send';
import { signInPage, signOutPage } from './signIn';

/** The route table. The router checks each page's `access` and each form's token, so no page can forget to. */
export const PAGES: readonly Page[] = [
  signInPage,
  signOutPage,
  overviewPage,
  receiptsPage,
  receiptPage,
  receiptImagePage,
  absencesPage,
  peoplePage,
  peopleImportPage,
  personPage,
  projectsPage,
  projectsImportPage,
  projectPage,
  holidaysPage,
  sendPage,
  downloadsPage,
];
