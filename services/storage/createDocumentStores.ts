import * as v from 'valibot';
import {entitlementSchema, type Entitlement} from '../../models/entitlement';
import {sessionSchema, type Session} from '../../models/session';
import {settingsSchema, type Settings} from '../../models/settings';
import type {KeyValueStorage} from '../interfaces/keyValueStorage';
import {createDocumentStore, type DocumentFormat} from './documentStore';

export const SETTINGS_FORMAT: DocumentFormat<Settings> = {
  key: 'settings',
  version: 1,
  schema: settingsSchema,
};

export const ENTITLEMENT_FORMAT: DocumentFormat<Entitlement> = {
  key: 'entitlement',
  version: 1,
  schema: entitlementSchema,
};

const SESSION_FORMAT: DocumentFormat<Session> = {
  key: 'session',
  version: 1,
  schema: sessionSchema,
};

export const WELCOME_FORMAT: DocumentFormat<boolean> = {
  key: 'isWelcomeComplete',
  version: 1,
  schema: v.boolean(),
};

export const createDocumentStores = (storage: KeyValueStorage) => ({
  settingsStore: createDocumentStore(storage, SETTINGS_FORMAT),
  entitlementStore: createDocumentStore(storage, ENTITLEMENT_FORMAT),
  sessionStore: createDocumentStore(storage, SESSION_FORMAT),
  welcomeStore: createDocumentStore(storage, WELCOME_FORMAT),
});
