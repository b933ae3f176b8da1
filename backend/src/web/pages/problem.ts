import type { View } from '../page';
import { buttons } from '../view/form';
import { html } from '../view/html';
import { card, linkButton } from '../view/parts';

export const problemView = (title: string, message: string, againAt?: string): View => ({
  title,
  body: card(
    null,
    html`<p role="alert">${message}</p>`,
    buttons(againAt ? linkButton(againAt, 'Open the page again') : linkButton('/web/', 'Go to the start page')),
  ),
});
