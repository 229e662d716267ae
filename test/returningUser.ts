import {createTrialEntitlement} from '../domain/entitlement/access';
import {DEFAULT_SETTINGS, type Settings} from '../models/settings';
import {
  ENTITLEMENT_FORMAT,
  SETTINGS_FORMAT,
  WELCOME_FORMAT,
} from '../services/storage/createDocumentStores';
import {encodeRow} from '../services/storage/versionedRow';

/** The storage rows of a user who completed Welcome, and so began the trial, at `trialStartMs`. */
export const buildReturningUserRows = (
  trialStartMs: number,
  settings: Partial<Settings> = {},
): Record<string, string> => ({
  [WELCOME_FORMAT.key]: encodeRow(WELCOME_FORMAT, true),
  [ENTITLEMENT_FORMAT.key]: encodeRow(
    ENTITLEMENT_FORMAT,
    createTrialEntitlement(trialStartMs),
  ),
  [SETTINGS_FORMAT.key]: encodeRow(SETTINGS_FORMAT, {
    ...DEFAULT_SETTINGS,
    ...settings,
  }),
});
