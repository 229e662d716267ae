import {createTrialEntitlement} from '../../domain/entitlement/access';
import {createSession, resumeSession} from '../../domain/entitlement/session';
import {DEFAULT_SETTINGS} from '../../models/settings';
import {setEntitlement, setSession} from '../slices/entitlementSlice';
import {completeWelcome, setLaunchStatus} from '../slices/launchSlice';
import {changeSettings} from '../slices/settingsSlice';
import type {AppThunk} from '../store/createStore';
import {loadRecords} from './loadRecords';
import {refreshPermissions} from './permissionActions';

const loadDocuments =
  (): AppThunk<Promise<void>> => async (dispatch, _getState, services) => {
    const [settings, entitlement, storedSession, isWelcomeComplete] =
      await Promise.all([
        services.settingsStore.loadDocument(),
        services.entitlementStore.loadDocument(),
        services.sessionStore.loadDocument(),
        services.welcomeStore.loadDocument(),
      ]);
    const deviceTimeMs = services.clock.getTimeMs();
    const session = storedSession
      ? resumeSession(storedSession, deviceTimeMs)
      : createSession(deviceTimeMs);
    // Also replaces a corrupt row, so that a subscriber keeps access until the store answers.
    const newTrial = createTrialEntitlement(
      session.lastActivity.monotonicTimeMs,
    );

    dispatch(changeSettings(settings ?? DEFAULT_SETTINGS));
    dispatch(setEntitlement(entitlement ?? newTrial));
    dispatch(setSession(session));
    if (isWelcomeComplete) {
      dispatch(completeWelcome());
    }
  };

/** Reads everything that the first screen needs. It writes nothing and waits for no network. */
export const launchApp = (): AppThunk<Promise<void>> => async dispatch => {
  dispatch(setLaunchStatus('loading'));
  try {
    await Promise.all([
      dispatch(loadDocuments()),
      dispatch(loadRecords()),
      dispatch(refreshPermissions()),
    ]);
    dispatch(setLaunchStatus('ready'));
  } catch {
    dispatch(setLaunchStatus('failed'));
  }
};
