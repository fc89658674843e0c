import type { Db } from '../../db/tables';
import type { Session } from '../accounts/sessions';

/**
 * The session under which a queued write is saved: its maker's. Staff cannot
 * name an owner, whose price changes are not held to the ceiling.
 */
export async function asAuthor(
  db: Db,
  session: Session,
  userId: string,
): Promise<Session> {
  if (userId === session.userId) return session;
  const author = await db
    .selectFrom('members')
    .select('role')
    .where('shopId', '=', session.shopId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  const allowed =
    author && (author.role === 'staff' || session.role === 'owner');
  return allowed ? { ...session, userId, role: author.role } : session;
}
