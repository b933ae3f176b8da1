import { nanoid } from 'nanoid';
import type { Guest } from '../page';
import { attributes, html, type Content, type Html } from './html';

type Values = Record<string, string | number | boolean | null | undefined>;

interface FieldOptions {
  hint?: string;
  type?: 'date' | 'password' | 'file';
  inputmode?: 'decimal' | 'numeric' | 'email';
  autocomplete?: string;
  autocapitalize?: 'none' | 'characters';
  accept?: string;
  required?: boolean;
}

export type Choice = readonly [value: string, label: string];

/** The controls of one form. After a refusal they hold what was typed, each with its message. */
export class Fields {
  private readonly refused: Guest['refused'];
  private hasFocus = false;

  constructor(
    visit: Guest,
    private readonly formId: string,
    private readonly values: Values,
  ) {
    this.refused = wasRefused(visit, formId) ? visit.refused : undefined;
  }

  private valueOf = (name: string): string => this.refused?.text(name) ?? String(this.values[name] ?? '');

  private field(name: string, label: string, hint: string | undefined, control: (common: Content) => Html): Html {
    const id = `${this.formId}-${name}`;
    const fault = this.refused?.faults.get(name);
    this.refused?.faults.delete(name);
    // The focus scrolls the first fault into view.
    const autofocus = !!fault && !this.hasFocus;
    this.hasFocus ||= autofocus;
    const described = [fault && `${id}-error`, hint && `${id}-hint`].filter(Boolean).join(' ') || undefined;
    const common = attributes({ id, name, autofocus, 'aria-invalid': fault && 'true', 'aria-describedby': described });
    return html`<div class="field">
      <label for="${id}">${label}</label>${control(common)}
      ${fault && html`<p class="error" id="${id}-error" role="alert">${fault}</p>`}
      ${hint && html`<p class="hint" id="${id}-hint">${hint}</p>`}
    </div>`;
  }

  input(name: string, label: string, { hint, autocomplete = 'off', ...more }: FieldOptions = {}): Html {
    const value = more.type === 'password' || more.type === 'file' ? undefined : this.valueOf(name);
    const own = attributes({ ...more, autocomplete, value });
    return this.field(name, label, hint, (common) => html`<input ${common} ${own} />`);
  }

  date = (name: string, label: string, options: FieldOptions = {}): Html =>
    this.input(name, label, { type: 'date', ...options });

  textarea = (name: string, label: string): Html =>
    this.field(name, label, undefined, (common) => html`<textarea ${common} rows="3">${this.valueOf(name)}</textarea>`);

  select(name: string, label: string, choices: readonly Choice[], hint?: string): Html {
    const chosen = this.valueOf(name);
    const options = choices.map(
      ([value, text]) => html`<option ${attributes({ value, selected: value === chosen })}>${text}</option>`,
    );
    return this.field(
      name,
      label,
      hint,
      (common) =>
        html`<select ${common}>
          ${options}
        </select>`,
    );
  }

  checkbox(name: string, label: string): Html {
    const checked = this.refused?.isTicked(name) ?? !!this.values[name];
    return html`<label class="check"><input type="checkbox" ${attributes({ name, checked })} />${label}</label>`;
  }
}

export const wasRefused = ({ refused }: Guest, formId: string): boolean => refused?.text('form') === formId;

export const hidden = (values: Record<string, string | number>): Content =>
  Object.entries(values).map(([name, value]) => html`<input type="hidden" ${attributes({ name, value })} />`);

/** `look` is a tone, with `quiet` for a tinted button. `spoken` tells it from others with the same label. */
export const button = (action: string, label: string, look = 'blue', spoken?: string): Html =>
  html`<button name="do" value="${action}" class="${look}" ${attributes({ 'aria-label': spoken })}>${label}</button>`;

export const buttons = (...all: Content[]): Html => html`<div class="buttons">${all}</div>`;

export const sideBySide = (...fields: Content[]): Html => html`<div class="fields">${fields}</div>`;

interface FormOptions {
  /** Unique on its page. */
  id: string;
  values?: Values;
  /** The current page, unless given. */
  action?: string;
  enctype?: 'multipart/form-data';
}

export const form = (visit: Guest, { id, values = {}, ...more }: FormOptions, build: (f: Fields) => Content): Html =>
  html`<form method="post" ${attributes(more)}>
    ${hidden({ token: visit.formToken, form: id, showing: nanoid(10) })} ${build(new Fields(visit, id, values))}
  </form>`;

/** A form behind a summary line. It stays open when it was refused. */
export const foldedForm = (
  visit: Guest,
  { summary, tone, ...options }: FormOptions & { summary: Content; tone?: 'red' },
  build: (f: Fields) => Content,
): Html =>
  html`<details ${attributes({ open: wasRefused(visit, options.id) })}>
    <summary ${attributes({ class: tone })}>${summary}</summary>
    ${form(visit, options, build)}
  </details>`;
