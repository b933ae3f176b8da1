import { contractSchema } from '../../../domain';
import { decideAbsence } from '../services/office/absences';
import { fillPublicHolidays, holidayFillSchema } from '../services/office/holidayCalendar';
import { accountChangesSchema, setHolidayAccount } from '../services/office/holidays';
import { changeHours } from '../services/office/people';
import { assignedTodoSchema, assignTodo } from '../services/office/todos';
import { finishReceipt, receiptCorrectionsSchema } from '../services/receipts/finish';
import { findUnfinished } from '../services/records/find';
import { forOffice, officePageRoute } from './officeLists';
import type { Route } from './route';
import { listShape, personShape, RECORD_SHAPES, someOf } from './shapes';

const waitingRoute = (resource: 'absences' | 'receipts', summary: string): Route => ({
  method: 'get',
  path: `/office/${resource}`,
  summary,
  access: 'office',
  reply: listShape(RECORD_SHAPES[resource]),
  answer: async ({ backend }, workspace) => ({ items: await findUnfinished(backend.db, workspace, resource) }),
});

const absenceRoute = (verb: string, status: Parameters<typeof decideAbsence>[3], summary: string): Route => ({
  method: 'post',
  path: `/office/absences/:id/${verb}`,
  summary,
  access: 'office',
  reply: RECORD_SHAPES.absences,
  answer: ({ backend, id }, workspace) => backend.write((tx) => decideAbsence(tx, workspace, id, status)),
});

const receiptRoute = (move: Parameters<typeof finishReceipt>[3], summary: string): Route => ({
  method: 'post',
  path: `/office/receipts/:id/${move}`,
  summary,
  access: 'office',
  body: someOf(receiptCorrectionsSchema),
  reply: RECORD_SHAPES.receipts,
  answer: ({ backend, id, body }, workspace) => backend.write((tx) => finishReceipt(tx, workspace, id, move, body)),
});

export const officeMoveRoutes: Route[] = [
  {
    method: 'post',
    path: '/office/users/:id/contracts',
    summary: "Change a person's hours from a date, keeping the earlier terms",
    access: 'office',
    body: contractSchema,
    reply: personShape,
    answer: ({ backend, id, body }, workspace) =>
      backend.write((tx) => changeHours(tx, workspace, id, body)).then(forOffice),
  },
  {
    method: 'post',
    path: '/office/public-holidays/fill',
    summary: "Add a year's public holidays of a country and region, on the days that have none",
    access: 'office',
    body: holidayFillSchema,
    reply: listShape(RECORD_SHAPES['public-holidays']),
    answer: async ({ backend, body }, workspace) => ({ items: await fillPublicHolidays(backend, workspace, body) }),
  },
  officePageRoute('/office/holiday-account', 'holiday-account'),
  {
    method: 'put',
    path: '/office/holiday-account',
    summary: "Set a person's entitlement and carry-over for a year",
    access: 'office',
    body: accountChangesSchema,
    reply: RECORD_SHAPES['holiday-account'],
    answer: ({ backend, body }, workspace) => backend.write((tx) => setHolidayAccount(tx, workspace, body)),
  },
  waitingRoute('absences', 'The pending requests'),
  absenceRoute('approve', 'approved', 'Approve a pending request'),
  absenceRoute('decline', 'declined', 'Decline a pending request'),
  absenceRoute('reopen', 'pending', 'Take a decision back, so that the request is pending again'),
  waitingRoute('receipts', 'The receipts that wait to be finished'),
  receiptRoute('save', 'Correct a waiting receipt without submitting it'),
  receiptRoute('submit', 'Submit a waiting receipt, with any corrections'),
  receiptRoute('discard', 'Discard a waiting receipt'),
  {
    method: 'post',
    path: '/office/todos',
    summary: 'Give a person a to-do',
    access: 'office',
    body: assignedTodoSchema,
    reply: RECORD_SHAPES.todos,
    answer: ({ backend, body }, workspace) => backend.write((tx) => assignTodo(tx, workspace, body)),
  },
];
