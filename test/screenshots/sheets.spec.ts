import {DEMO_POSES} from '../../dev/demoTown/poses';
import {offsetFromOrigin} from '../builders';
import {getTargetCard} from '../e2e/arLocators';
import {buildBookmark, buildRecordRows} from '../recordBuilders';
import {captureState} from './captureState';

const openTargetDetail = async ({app, page}, simulator = {}) => {
  await app.open({simulator});
  await getTargetCard(page).getByRole('button').first().click();
  await page.getByText('Confidence', {exact: true}).waitFor();
};

const openPinDetail = async ({app, page}, fields) => {
  const bookmark = buildBookmark({...offsetFromOrigin(0, 20), ...fields});
  await app.open({rows: buildRecordRows([bookmark])});
  await page.getByRole('tab', {name: 'Map'}).click();
  await page
    .getByRole('button', {name: bookmark.shortAddress, exact: true})
    .click();
  await page.getByText('Confidence', {exact: true}).waitFor();
};

const openMemoSheet = async ({app, page}, text) => {
  await app.open();
  await page.getByRole('button', {name: 'Memo', exact: true}).click();
  await page.getByRole('textbox').fill(text);
};

captureState('detail-community', openTargetDetail);

captureState('detail-survey', fixtures =>
  openTargetDetail(fixtures, DEMO_POSES.tokyo),
);

captureState('detail-geocoded', fixtures =>
  openTargetDetail(fixtures, DEMO_POSES.unmapped),
);

captureState('detail-low-confidence-candidates', fixtures =>
  openTargetDetail(fixtures, {accuracyM: 40}),
);

captureState('detail-bookmarked', fixtures =>
  openPinDetail(fixtures, {
    note: 'Gate code 4821. Leave parcels in the porch.',
  }),
);

captureState('detail-long-address', fixtures =>
  openPinDetail(fixtures, {
    houseNumber: '1234-1240',
    street: 'Avenida del Alcalde José Ramírez Bethencourt',
    source: 'sharedCache',
    units: Array.from({length: 24}, (_, index) => `${index + 1}A`),
  }),
);

captureState('memo-empty', fixtures => openMemoSheet(fixtures, ''));

captureState('memo-typed', fixtures => openMemoSheet(fixtures, 'Gate code 12'));

// The shortened viewport selects the compact layout, which a tall phone does not use.
captureState(
  'memo-keyboard',
  fixtures => openMemoSheet(fixtures, 'Gate code 12'),
  {isKeyboardOpen: true},
);

captureState('memo-at-limit', fixtures =>
  openMemoSheet(fixtures, 'Ring the side bell. '.repeat(25)),
);

captureState('memo-unsaved', async ({app, page}) => {
  await openMemoSheet({app, page}, 'Gate code 12');
  await page.getByRole('button', {name: 'Close'}).click();
  await page.getByText('Discard changes?').waitFor();
});
