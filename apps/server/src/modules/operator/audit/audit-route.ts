import type { Router } from '@koa/router';
import Joi from 'joi';
import type { ServerContext } from '../../../server-context.ts';
import { lineSchema } from '../field-schemas.ts';
import { parseListQuery } from '../parse-list-query.ts';
import { AUDIT_ACTIONS, type AuditFilter, listAuditEntries } from './audit-log.ts';

const auditFilterSchema = Joi.object<AuditFilter>({
  action: Joi.valid(...AUDIT_ACTIONS),
  subjectId: lineSchema,
});

export function registerAuditRoute(router: Router, { db }: ServerContext): void {
  router.get('/audit-entries', async (ctx) => {
    const { filter, page } = parseListQuery(ctx, auditFilterSchema);
    ctx.body = await listAuditEntries(db, filter, page);
  });
}
