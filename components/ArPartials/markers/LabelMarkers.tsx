import {useEffect, useState} from 'react';
import {TRANSITION_MS} from '../../../assets/tokens';
import type {AddressPoint} from '../../../models/addressPoint';
import type {ArLabel} from '../hooks/useLabels';
import LabelMarker from './LabelMarker';

/** Layouts come at most ten times a second, so this many outlast a fade. */
const RETAINED_LAYOUT_COUNT = 4;

type LabelMarkersProps = {
  labels: ArLabel[];
  onPress(point: AddressPoint): void;
};

/** Keeps a removed label mounted until it has faded out. */
const LabelMarkers = ({labels, onPress}: LabelMarkersProps) => {
  const [recentLayouts, setRecentLayouts] = useState([labels]);
  if (recentLayouts[recentLayouts.length - 1] !== labels) {
    setRecentLayouts([...recentLayouts, labels].slice(-RETAINED_LAYOUT_COUNT));
  }
  const mountedLabels = [
    ...new Map(
      recentLayouts.flat().map(label => [label.point.id, label]),
    ).values(),
  ];
  const hasRemovedLabel = mountedLabels.length > labels.length;

  useEffect(() => {
    if (hasRemovedLabel) {
      const timer = setTimeout(() => setRecentLayouts([labels]), TRANSITION_MS);
      return () => clearTimeout(timer);
    }
  }, [labels, hasRemovedLabel]);

  return mountedLabels.map(label => (
    <LabelMarker
      key={label.point.id}
      {...label}
      isRemoved={!labels.includes(label)}
      onPress={onPress}
    />
  ));
};

export default LabelMarkers;
