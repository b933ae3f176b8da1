import { format, resolveConfig } from 'prettier';
import { ROUTES } from './index';
import { describeApi } from './openApi';

// After a change to a route or a schema: npx vitest run openApi --update
test('docs/openapi.json is current', async () => {
  const text = await format(JSON.stringify(describeApi(ROUTES)), {
    ...(await resolveConfig('package.json')),
    parser: 'json',
  });
  await expect(text).toMatchFileSnapshot('../../../docs/openapi.json');
});
