/** Stands in for the browser's notifications, which a headless one denies. It reloads the page. */
export async function watchNotifications({ context, page }, permission = 'granted') {
  await context.addInitScript(`
    window.shown = [];
    window.Notification = class {
      static permission = ${JSON.stringify(permission)};
      static requestPermission = async () => (this.permission = 'granted');
      constructor(title, { body }) {
        window.shown.push(Object.assign(this, { title, body }));
      }
      close() {}
    };`);
  await page.reload();
  return {
    shown: () => page.evaluate('shown.map(({ title, body }) => ({ title, body }))'),
    tapLatest: () => page.evaluate('shown.at(-1).onclick()'),
  };
}
