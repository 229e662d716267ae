import {useEffect} from 'react';
import {startArCountdown} from '../../redux/actions/sessionActions';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import {
  selectIsFreeMode,
  selectRemainingArSeconds,
} from '../../redux/slices/entitlementSlice';
import {useIsAppVisible} from '../../utils/useIsAppVisible';

type FreeArTime = {
  /** Null with full access. */
  remainingSeconds: number | null;
  isTimeUp: boolean;
};

/** Counts down the session's free AR time while AR View and the app are visible. */
export const useFreeArTime = (isArVisible: boolean): FreeArTime => {
  const dispatch = useStoreDispatch();
  const isAppVisible = useIsAppVisible();
  const remainingSeconds = useStoreSelector(state =>
    selectIsFreeMode(state) ? selectRemainingArSeconds(state) : null,
  );
  const hasFreeTime = remainingSeconds !== null && remainingSeconds > 0;
  const isCounting = hasFreeTime && isArVisible && isAppVisible;

  useEffect(() => {
    if (isCounting) {
      return dispatch(startArCountdown());
    }
  }, [dispatch, isCounting]);

  return {remainingSeconds, isTimeUp: remainingSeconds === 0};
};
