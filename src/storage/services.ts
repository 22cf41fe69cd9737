import type { Sql } from '@/dictionary/bundle';
import { openDictionary } from '@/dictionary/dictionary';
import { createActions } from './actions';
import type { Settings } from './records';
import { settingsFrom } from './settings';
import type { Connection } from './user-database';
import { openUserStore, type WriteTrouble } from './user-store';

export interface Databases {
  bundle: Sql;
  records: Connection;
}

export async function openServices(
  { bundle, records }: Databases,
  defaults: Settings,
  onTrouble: (trouble: WriteTrouble) => void,
) {
  const dictionary = await openDictionary(bundle);
  const user = await openUserStore(records, { has: dictionary.has, onTrouble });
  const actions = createActions(user);

  // The languages of the first launch are kept, so that a later change of the device's does not move them.
  const { uiLang, targetLang, dataVersion } = settingsFrom(user.rows('settings'), defaults);
  if (dataVersion !== dictionary.about.version)
    await actions.changeSettings({ uiLang, targetLang, dataVersion: dictionary.about.version });
  return { dictionary, user, actions };
}

export type Services = Awaited<ReturnType<typeof openServices>>;
