import { z } from 'zod';
import { loginNameSchema, parseOrRefuse, RuleError, titleSchema } from '../../../domain';
import type { Tx } from '../config/writeQueue';
import type { Scope } from './scope';

export const workspaceSchema = z.object({
  id: loginNameSchema.regex(/^[a-z\d][\w.-]{0,62}$/, 'Expected up to 63 letters, digits, ".", "-" or "_"'),
  name: titleSchema.min(1),
  isDemo: z.boolean().default(false),
});

/** Add its first office user in the same write. */
export async function addWorkspace({ db }: Tx, input: z.input<typeof workspaceSchema>): Promise<Scope> {
  const { id, name, isDemo } = parseOrRefuse(workspaceSchema, input);
  const taken = await db.selectFrom('workspaces').select('id').where('id', '=', id).executeTakeFirst();
  if (taken) throw new RuleError('already_exists', 'id');
  await db
    .insertInto('workspaces')
    .values({ id, name, is_demo: isDemo ? 1 : 0 })
    .execute();
  return { workspaceId: id };
}
