import type { Request, Response } from 'express';
import type { IsoDate } from '../../../domain';
import type { Backend } from '../config/backend';
import type { Actor, Scope } from '../services/scope';
import type { Submission } from './submission';
import type { Content } from './view/html';

export interface Guest {
  backend: Backend;
  request: Request;
  response: Response;
  /** The path's `:id`. */
  id: string;
  /** In the server's zone. */
  today: IsoDate;
  /** The browser's, for reading and writing numbers. */
  locale: string;
  formToken: string;
  /** The form that was just refused, to be shown again as it was typed. */
  refused?: Submission;
}

export interface Visit extends Guest {
  actor: Actor;
  /** The whole workspace for the office, else the visitor's own records. */
  scope: Scope;
}

export interface View {
  title: string;
  subtitle?: Content;
  back?: { to: string; label: string };
  body: Content;
}

export interface Redirect {
  /** The same page, unless given. */
  to?: string;
  notice?: string;
  signsIn?: Actor;
}

export interface Download {
  fileName: string;
  chunks(): AsyncIterable<string>;
}

/** A buffer is a JPEG. */
export type Reply = View | Redirect | Download | Buffer;

export interface Handlers<V> {
  /** Under `/web`. */
  path: string;
  takesFile?: boolean;
  show(visit: V): Promise<Reply>;
  /** By the value of the button that sends the form. When one throws a refusal, the page is shown again. */
  actions?: Record<string, (visit: V, form: Submission) => Promise<Reply>>;
}

export type Page = ({ access: 'anyone' } & Handlers<Guest>) | ({ access: 'user' | 'office' } & Handlers<Visit>);

export function queryOf({ request }: Guest, name: string): string {
  const value = request.query[name];
  return typeof value === 'string' ? value : '';
}
