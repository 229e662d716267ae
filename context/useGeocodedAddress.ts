import {useEffect, useState} from 'react';
import {getApproximateDistanceM} from '../domain/geo/approximateDistance';
import type {AddressPoint} from '../models/addressPoint';
import type {Coordinates} from '../models/coordinates';
import {useObservable} from '../utils/useObservable';
import {useServices} from './ServicesContext';

/** Under half the width of a narrow terraced house. */
const SAME_HOUSE_TOLERANCE_M = 2;
const STEADY_DURATION_MS = 600;
const RETRY_DELAY_MS = 15_000;

type GeocodingState =
  | {status: 'idle' | 'pending' | 'failed'}
  | {status: 'ok'; point: AddressPoint};

/** `state` holds for each position within the tolerance of `anchor`. */
type Lookup = {anchor: Coordinates | null; state: GeocodingState};

const IDLE_LOOKUP: Lookup = {anchor: null, state: {status: 'idle'}};
const PENDING: GeocodingState = {status: 'pending'};

/**
 * The geocoder's address for `position`, requested once `position` has stayed
 * within `toleranceM` for a moment. Never an answer for a position farther away.
 */
export const useGeocodedAddress = (
  position: Coordinates | null,
  toleranceM = SAME_HOUSE_TOLERANCE_M,
): GeocodingState => {
  const {geocoderCache, geocoderQueue, isOnline: connectivity} = useServices();
  const isOnline = useObservable(connectivity);
  const [lookup, setLookup] = useState(IDLE_LOOKUP);
  const {anchor, state} = lookup;
  const isAnswered = state.status === 'ok';

  // React discards a render that sets state, so the old answer is never committed.
  if (!position && anchor) {
    setLookup(IDLE_LOOKUP);
  } else if (
    position &&
    (!anchor || getApproximateDistanceM(position, anchor) > toleranceM)
  ) {
    const point = geocoderCache.findPoint(position, toleranceM);
    setLookup(
      point
        ? {anchor: point, state: {status: 'ok', point}}
        : {anchor: position, state: PENDING},
    );
  }

  useEffect(() => {
    if (!anchor || isAnswered) {
      return;
    }
    const controller = new AbortController();
    const requestAddress = async () => {
      const point = await geocoderQueue.geocodePosition(
        anchor,
        toleranceM,
        controller.signal,
      );
      if (controller.signal.aborted) {
        return;
      }
      if (point) {
        setLookup({anchor: point, state: {status: 'ok', point}});
      } else {
        setLookup({anchor, state: {status: 'failed'}});
        timer = setTimeout(requestAddress, RETRY_DELAY_MS);
      }
    };
    let timer = setTimeout(requestAddress, STEADY_DURATION_MS);
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
    // A change of isOnline repeats a failed request without the retry delay.
  }, [geocoderQueue, anchor, isAnswered, toleranceM, isOnline]);

  return state;
};
