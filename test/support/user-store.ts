import { createActions } from '@/storage/actions';
import { openUserStore } from '@/storage/user-store';
import { nodeConnection } from '../../dev/node-connection';

/** A store on a real database. `fail(pattern, times)` makes matching statements throw. */
export async function openStore({ disk = nodeConnection(), has = () => true, failing = [] } = {}) {
  let [pattern, failures] = failing;
  let seconds = 0;
  const faulty =
    (method) =>
    async (sql, ...parameters) => {
      if (pattern?.test(sql) && failures-- > 0) throw new Error('disk I/O error');
      return disk[method](sql, ...parameters);
    };
  const troubles = [];
  const user = await openUserStore(
    { execAsync: faulty('execAsync'), getFirstAsync: faulty('getFirstAsync') },
    { has, onTrouble: (trouble) => troubles.push(trouble) },
  );
  const actions = createActions(user, () => new Date(2027, 0, 7, 12, 0, seconds++));
  return { disk, user, actions, troubles, fail: (...given) => ([pattern, failures] = given) };
}
