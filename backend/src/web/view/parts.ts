import { holidayAccountSchema, yearOf } from '../../../../domain';
import { queryOf, type Guest } from '../page';
import { attributes, html, type Content, type Html } from './html';

type Tone = 'blue' | 'green' | 'amber' | 'red' | 'violet' | 'grey';

const PAGE_LENGTH = 50;

export const card = (heading: string | null, ...body: Content[]): Html =>
  html`<section class="card">${heading && html`<h2>${heading}</h2>`}${body}</section>`;

/** Two columns on a wide screen, one on a phone. */
export const columns = (first: Content, second: Content, widths: 'even' | 'uneven' = 'uneven'): Html =>
  html`<div class="split ${widths}">
    <div class="stack">${first}</div>
    <div class="stack">${second}</div>
  </div>`;

export const chip = (tone: Tone, label: string): Html => html`<span class="chip ${tone}">${label}</span>`;

export const notice = (tone: Tone, text: Content, role?: 'alert' | 'status'): Html =>
  html`<p class="notice ${tone}" ${attributes({ role })}>${text}</p>`;

export const hint = (text: Content): Html => html`<p class="hint">${text}</p>`;

/** Keeps the line breaks. */
export const asTyped = (text: string): Html => html`<span class="typed">${text}</span>`;

export const linkButton = (to: string, label: string, look = 'blue quiet'): Html =>
  html`<a class="button ${look}" href="${to}">${label}</a>`;

export const list = (items: readonly Content[], empty = ''): Html =>
  items.length === 0
    ? html`<p class="empty">${empty}</p>`
    : html`<ul class="list">
        ${items.map((item) => html`<li>${item}</li>`)}
      </ul>`;

interface Item {
  title: string;
  detail?: Content;
  /** Makes the whole row a link. */
  to?: string;
  /** Stands at the end of the title's line. */
  figure?: string;
  start?: Content;
  end?: Content;
}

export function item({ title, detail, to, figure, start, end }: Item): Html {
  const text = html`<div class="grow">
    <strong>${title}</strong>${figure && html` <strong class="figure">${figure}</strong>`}<small>${detail}</small>
  </div>`;
  const parts = [start, text, end ? html`<div class="end">${end}</div>` : null];
  return to ? html`<a class="item" href="${to}">${parts}</a>` : html`<div class="item wraps">${parts}</div>`;
}

export const table = (label: string, headers: readonly string[], rows: readonly (readonly Content[])[]): Html =>
  html`<div class="scroll" role="group" aria-label="${label}" tabindex="0">
    <table>
      <thead>
        <tr>
          ${headers.map((header) => html`<th scope="col">${header}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          (row) =>
            html`<tr>
              ${row.map((cell) => html`<td>${cell}</td>`)}
            </tr>`,
        )}
      </tbody>
    </table>
  </div>`;

export const tabs = (
  label: string,
  links: readonly (readonly [to: string, label: string, isCurrent: boolean])[],
): Html =>
  html`<nav class="tabs" aria-label="${label}">
    ${links.map(([href, text, isCurrent]) => html`<a ${attributes({ href, 'aria-current': isCurrent && 'page' })}>${text}</a>`)}
  </nav>`;

/** The current address with another value in its query. A changed list starts again at its first page. */
function withQuery(visit: Guest, name: string, value: number): string {
  const query = new URLSearchParams(visit.request.originalUrl.split('?')[1]);
  query.delete('page');
  query.set(name, String(value));
  return `?${query}`;
}

/** The year that the address asks for, and links to the years around it. */
export function yearChoice(visit: Guest): { year: number; links: Html } {
  const year = holidayAccountSchema.shape.year.safeParse(Number(queryOf(visit, 'year'))).data ?? yearOf(visit.today);
  const years = [year - 1, year, year + 1];
  return {
    year,
    links: tabs(
      'Year',
      years.map((each) => [withQuery(visit, 'year', each), String(each), each === year]),
    ),
  };
}

/** The part of a long list that the address asks for, and links to the parts before and after it. */
export function paged<T>(visit: Guest, all: readonly T[]): { shown: T[]; links: Content } {
  const pages = Math.ceil(all.length / PAGE_LENGTH);
  const page = Math.max(1, Math.min(pages, Math.floor(Number(queryOf(visit, 'page'))) || 1));
  const links = html`<nav class="buttons" aria-label="Pages">
    ${page > 1 && linkButton(withQuery(visit, 'page', page - 1), 'Previous page')}
    ${page < pages && linkButton(withQuery(visit, 'page', page + 1), 'Next page')}
  </nav>`;
  return { shown: all.slice((page - 1) * PAGE_LENGTH, page * PAGE_LENGTH), links: pages > 1 && links };
}
