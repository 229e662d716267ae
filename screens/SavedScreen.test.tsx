import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildBookmark, buildMemo} from '../test/recordBuilders';
import {pressButton, renderWithItems} from '../test/renderWithItems';

beforeAll(() => jest.useFakeTimers());

const renderSavedTab = async options => {
  const result = await renderWithItems(options);
  fireEvent.press(screen.getByRole('tab', {name: 'Saved'}));
  return result;
};

const deleteByAccessibilityAction = title =>
  act(async () =>
    fireEvent(screen.getByText(title), 'accessibilityAction', {
      nativeEvent: {actionName: 'delete'},
    }),
  );

test('narrows the list to the matches and shows their text unchanged', async () => {
  const address = '流通センター二丁目3-4';
  await renderSavedTab({
    items: [
      buildBookmark(),
      buildBookmark({
        houseNumber: '3-4',
        shortAddress: address,
        fullAddress: address,
      }),
    ],
  });

  fireEvent.changeText(
    screen.getByLabelText('Search addresses and notes'),
    '３ー４',
  );

  expect(screen.getByText(address)).toBeOnTheScreen();
  expect(screen.queryByText('17 Linden Street')).not.toBeOnTheScreen();
});

test('applies a query that was typed while a long list is being indexed', async () => {
  await renderSavedTab({
    items: Array.from({length: 401}, (_, index) =>
      buildMemo({text: `Meter ${index}`}),
    ),
  });

  fireEvent.changeText(screen.getByLabelText('Search memos'), 'meter 250');

  expect(await screen.findByText('Meter 250')).toBeOnTheScreen();
});

test('deletes by the accessibility action and undoes, also in free mode', async () => {
  await renderSavedTab({items: [buildMemo()], isFreeMode: true});

  await deleteByAccessibilityAction('Gate code 12');
  expect(
    screen.getByText('Nothing saved yet — aim and tap a number.'),
  ).toBeOnTheScreen();

  await pressButton('Undo');
  expect(screen.getByText('Gate code 12')).toBeOnTheScreen();
});

test('keeps the row and shows the failure when a deletion fails', async () => {
  const {services} = await renderSavedTab({items: [buildMemo()]});
  jest
    .spyOn(services.memoStore, 'removeRecord')
    .mockRejectedValue(new Error('disk I/O error'));

  await deleteByAccessibilityAction('Gate code 12');

  expect(screen.getByText(/Couldn’t delete/)).toBeOnTheScreen();
  expect(screen.getByText('Gate code 12')).toBeOnTheScreen();
});

test('reports a corrupt row beside the other records', async () => {
  await renderSavedTab({items: [buildBookmark()], rows: {'bookmark/1': '{'}});

  expect(screen.getByText(/1 saved item can’t be opened/)).toBeOnTheScreen();
  expect(screen.getByText('17 Linden Street')).toBeOnTheScreen();
});

test.each([
  ['CSV', 'csv', 'text/csv'],
  ['GeoJSON', 'geojson', 'application/geo+json'],
])(
  'exports bookmarks and memos as %s, also in free mode',
  async (name, extension, mimeType) => {
    const {services} = await renderSavedTab({
      items: [buildBookmark(), buildMemo()],
      isFreeMode: true,
    });

    await pressButton('Export');
    await pressButton(name);

    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      fileName: expect.stringMatching(`^doorplate-[0-9-]{10}\\.${extension}$`),
      mimeType,
      content: expect.stringMatching(/17 Linden Street[^]*Gate code 12/),
    });
  },
);
