import fc from 'fast-check';
import {offsetFromOrigin, ORIGIN} from '../../test/builders';
import {
  buildAddressNode,
  buildSceneFrom,
  buildView,
  TERRACE,
} from '../../test/sceneBuilders';
import {toCoordinates} from '../geo/localFrame';
import {createViewerPose, getMarkerPlacement} from '../geo/markerPlacement';
import {createOrientation} from '../geo/orientation';
import {layoutLabels} from './layoutLabels';
import {getPlateMetrics} from './plateMetrics';

// At 20 m and 22 m, 1° apart.
const closePair = buildSceneFrom(
  buildAddressNode('1', [0, 20]),
  buildAddressNode('3', [0.38, 22]),
);

const projectPlates = (scene, labels, pitchDeg) => {
  const {viewport, eyeHeightM} = buildView();
  const pose = createViewerPose(
    createOrientation(0, pitchDeg),
    ORIGIN,
    eyeHeightM,
  );
  return labels.flatMap(({point, anchor, heightM, plateHeight, stemLength}) => {
    const dot = getMarkerPlacement(pose, viewport, {
      ...toCoordinates(scene.frame, anchor),
      heightM,
    });
    const isOnScreen = dot.x >= 0 && dot.x <= viewport.width;
    return isOnScreen
      ? {
          ...getPlateMetrics(point.houseNumber, plateHeight),
          x: dot.x,
          y: dot.y - stemLength - plateHeight / 2,
        }
      : [];
  });
};

const findOverlaps = plates =>
  plates.flatMap((a, index) =>
    plates
      .slice(index + 1)
      .filter(
        b =>
          Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
          Math.abs(a.y - b.y) < (a.height + b.height) / 2,
      ),
  );

test('no two plates overlap on screen', () => {
  const offsets = fc.array(
    fc.tuple(fc.integer({min: -10, max: 10}), fc.integer({min: 2, max: 50})),
    {minLength: 20},
  );
  fc.assert(
    fc.property(
      offsets,
      fc.integer({min: -20, max: 20}),
      (positions, pitchDeg) => {
        const scene = buildSceneFrom(
          ...positions.map((offset, index) =>
            buildAddressNode(`${index ** 3}`, offset),
          ),
        );
        const labels = layoutLabels(scene, buildView({targetId: 'node/8'}), []);

        expect(findOverlaps(projectPlates(scene, labels, pitchDeg))).toEqual(
          [],
        );
      },
    ),
  );
});

test('the farther of two close plates gets the longer stem', () => {
  const [near, far] = layoutLabels(closePair, buildView(), []);

  expect(far.stemLength).toBeGreaterThan(near.stemLength + near.plateHeight);
});

test('an interpolated number is left out rather than raised', () => {
  const scene = buildSceneFrom(
    buildAddressNode('1', [0, 20]),
    buildAddressNode('3', [0, 22], {isApproximate: true}),
  );

  expect(layoutLabels(scene, buildView(), [])).toHaveLength(1);
});

test('plates in one direction stand in two rows at most', () => {
  const scene = buildSceneFrom(
    ...[40, 45, 50, 55].map(northM =>
      buildAddressNode(`${northM}`, [0, northM]),
    ),
  );

  expect(layoutLabels(scene, buildView(), [])).toHaveLength(2);
});

test.each([-0.5, -0.2, 0.3, 0.5])(
  'heading noise of %d° returns the same layout',
  headingDeg => {
    const labels = layoutLabels(closePair, buildView(), []);

    expect(layoutLabels(closePair, buildView({headingDeg}), labels)).toBe(
      labels,
    );
  },
);

test('no label goes and comes back during a walk along a terrace', () => {
  const scene = buildSceneFrom(...TERRACE);
  const addedIds = [];
  let labels = [];
  for (let eastM = -50; eastM < -20; eastM += 0.14) {
    const previousIds = labels.map(({point}) => point.id);
    labels = layoutLabels(
      scene,
      buildView({position: offsetFromOrigin(eastM, 4), headingDeg: 65}),
      labels,
    );
    addedIds.push(
      ...labels
        .map(({point}) => point.id)
        .filter(id => !previousIds.includes(id)),
    );
  }

  expect(addedIds).toEqual([...new Set(addedIds)]);
});
