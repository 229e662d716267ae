import DatabaseIcon from 'lucide-static/icons/database.svg';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {launchApp} from '../../redux/actions/launchApp';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import AppLifecycle from './AppLifecycle';
import ErrorBoundary from './ErrorBoundary';
import LaunchNotice from './LaunchNotice';
import Splash from './Splash';
import {useLanguageSetting} from './useLanguageSetting';

type LaunchGateProps = {children: ReactNode};

/** Renders `children` once the stored data has loaded. Nothing is written before that. */
const LaunchGate = ({children}: LaunchGateProps) => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const status = useStoreSelector(state => state.launch.status);
  useLanguageSetting();

  useEffect(() => {
    dispatch(launchApp());
  }, [dispatch]);

  switch (status) {
    case 'loading':
      return <Splash />;
    case 'failed':
      return (
        <LaunchNotice
          icon={DatabaseIcon}
          title={t('launch.unreadable.title')}
          message={t('launch.unreadable.message')}
          actionLabel={t('common.retry')}
          onAction={() => dispatch(launchApp())}
        />
      );
    case 'ready':
      return (
        <ErrorBoundary>
          <AppLifecycle />
          {children}
        </ErrorBoundary>
      );
  }
};

export default LaunchGate;
