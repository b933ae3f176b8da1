import { readPeople } from './people';
import { readProjects } from './projects';
import { decodeText } from './table';

const read = (text, firstDay = null) =>
  readPeople(decodeText(Buffer.from(text)), { takenEmails: ['taken@test.example'], firstDay });
const HEADER = 'Name,E-mail,Start date,Weekly hours,Holiday days\n';
const withStarts = (...dates) =>
  read(HEADER + dates.map((date, at) => `P,p${at}@test.example,"${date}",40,25`).join('\n'));

test.each([
  ['clean', `${HEADER}Jörg Test,j@test.example,2027-03-01,38.5,27.5\n`],
  [
    'German Excel',
    '\ufeffNAME;E-Mail-Adresse;Eintritt;Wochenstunden;Urlaub (Tage)\r\nJörg Test;J@test.example;01.03.2027;38,5;27,5\r\n',
  ],
  [
    'tabs',
    'name\temail\trole\tstart_date\thours\tholiday\nJörg Test\tj@test.example\t\t1 Mar 2027\t38:30:00\t27.5 days',
  ],
  [
    'sep line and titles',
    'sep=;\nStaff, 2027;;\nName\n;;\nemail;name;start;hours;holiday;;\n\nj@test.example;Jörg Test;1.3.27;38,5 h;27,5;;\n;;;;\n---;---\n',
  ],
  [
    'spaces and quotes',
    `${HEADER.replaceAll(',', ' , ')} "Jo\u0308rg\u00a0Test", j@test.example ,2027-03-01 00:00:00, "38,5",27.5\r`,
  ],
  ['surname under Name', 'Name;Vorname;Mail;Beginn;Stunden;Urlaub\nTest;Jörg;j@test.example;1. März 2027;38,5;27,5'],
  [
    'split name',
    'Last name,First name,Email,Start,Hours,Holiday\nTest,Jörg,j@test.example,"March 1st, 2027",38.5,27.5',
  ],
])('reads the same person from: %s', (_, text) => {
  const person = {
    name: 'Jörg Test',
    email: 'j@test.example',
    startDate: '2027-03-01',
    weeklyHours: 38.5,
    holidayDays: 27.5,
  };
  expect(read(text)).toMatchObject({ faults: [], items: [{ ...person, role: 'employee', password: null }] });
});

test('a date with slashes is read only where its column proves the order', () => {
  expect(withStarts('01/02/2027', '13/02/2027').items[0].startDate).toBe('2027-02-01');
  expect(withStarts('01/02/2027', '2/13/27').items[0].startDate).toBe('2027-01-02');
  expect(withStarts('01/02/2027', '13.02.2027').faults).toEqual([
    { row: 2, column: 'Start date', message: '"01/02/2027" can be read in two ways. Write 2027-02-01 or 2027-01-02.' },
  ]);
});

test.each(['31.02.2027', '46447', 'March 2027', '1.3.', '1 March 202', 'soon'])('%s is no date', (date) => {
  expect(withStarts(date).faults).toMatchObject([{ message: expect.stringContaining(`"${date}" is not a date`) }]);
});

test('names every fault by the row that a spreadsheet shows', () => {
  const rows = [
    '"Two\nlines",a@test.example,2027-03-01,40,25',
    '',
    ',A@test.example,,400,many',
    'C,taken@test.example,2027-03-01,40,25',
    'D,d@test.example,2027-03-01,38,5,25',
    'E,no address,2027-03-01,40',
  ];
  expect(
    read(`Staff\n${HEADER}${rows.join('\n')}`).faults.map(({ row, column, message }) => `${row} ${column}: ${message}`),
  ).toEqual(
    [
      /^5 Name: .*empty/,
      /^5 E-mail: .*also in row 3/,
      /^5 Start date: .*missing/,
      /^5 Weekly hours: "400" is not between/,
      /^5 Holiday days: "many"/,
      /^6 E-mail: .*already/,
      /^7 .*"25" stands to the right/,
      /^8 E-mail: "no address"/,
      /^8 Holiday days: Enter/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
});

test.each([
  ['', /not found: "Name", "E-mail"/],
  ['Name,E-mail,Hours\nA,a@test.example,40', /not found: "Holiday days"\.$/],
  [HEADER, /no rows/],
  [HEADER.replace('\n', ',Hours\n'), /"Weekly hours" and "Hours" mean the same/],
  [`${HEADER}A,a@test.example,2027-03-01,40,25\n"B,b@test.example,2027-03-01,40,25\n`, /Row 3 opens a quotation mark/],
  [HEADER + 'A,a@test.example,2027-03-01,40,25\n'.repeat(501), /at most 500 rows/],
  [Buffer.from(`${HEADER}Jörg`, 'latin1'), /CSV UTF-8/],
  [Buffer.from(`\ufeff${HEADER}`, 'utf16le'), /CSV UTF-8/],
])('refuses a whole file with the cause (%#)', (text, message) => {
  expect(() => read(text)).toThrow(message);
});

test('a single column keeps its commas', () => {
  expect(readProjects('Projekt\nUmbau, Halle 2\nIntern').items.map(({ project }) => project)).toEqual([
    'Umbau, Halle 2',
    'Intern',
  ]);
});

test('billable is yes or no, in English or German', () => {
  const { items, faults } = readProjects('Project,Billable\nA,WAHR\nB,No\nC,\nD,maybe');
  expect(items.map(({ billable }) => billable)).toEqual([true, false, false]);
  expect(faults).toMatchObject([{ row: 5, column: 'Billable' }]);
});
