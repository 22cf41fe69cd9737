import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { View } from 'react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import { App } from '@/screens/shell/app';
import { StartError } from '@/storage/start-error';
import { nodeConnection } from '../../dev/node-connection';
import { nodeSql } from '../../dev/node-dictionary';

jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => [{ shareType: 'text', value: 'Man ir suns.' }],
  clearSharedPayloads() {},
}));

// A list's rows take no presses until they have been measured.
View.prototype.measure.mockImplementation((report) => report(0, 0, 390, 70));

/** Starts the real routes on Node's SQLite. While `faults.pattern` is set, matching statements throw. */
async function start({ initialUrl = '/', faults = {} } = {}) {
  const faulty =
    (run) =>
    async (sql, ...parameters) => {
      if (faults.pattern?.test(sql)) throw new Error('disk I/O error');
      return run(sql, ...parameters);
    };
  const { execAsync, getFirstAsync } = nodeConnection();
  const databases = {
    bundle: faulty(nodeSql()),
    records: { execAsync: faulty(execAsync), getFirstAsync: faulty(getFirstAsync) },
  };
  const open = () => (faults.start ? Promise.reject(faults.start) : Promise.resolve(databases));
  await renderRouter(
    { appDir: 'src/app', overrides: { _layout: () => <App open={open} /> } },
    { initialUrl },
  );
  return faults;
}

/** Lets time pass until the element is there. A list draws no rows until it has been laid out. */
async function eventually(find) {
  for (let step = 0; step < 40 && find().length === 0; step++) {
    for (const view of screen.container.queryAll((node) => node.props.onLayout)) {
      const height = view.type === 'RCTScrollView' ? 800 : 70;
      await fireEvent(view, 'layout', {
        persist() {},
        nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
      });
    }
    await act(() => jest.advanceTimersByTimeAsync(60));
  }
  expect(find()).not.toHaveLength(0);
  return find()[0];
}
const see = (text) => eventually(() => screen.queryAllByText(text));
const press = async (text) => fireEvent.press(await see(text));
const pressNamed = async (role, name) =>
  fireEvent.press(await eventually(() => screen.queryAllByRole(role, { name })));
const type = async (text) =>
  fireEvent.changeText(await eventually(() => screen.queryAllByPlaceholderText('Word or sentence')), text);

test('a form leads to its entry, and to its table with the form marked', async () => {
  await start();
  await type('mājās');
  await press(/locative plural of māja$/);
  await see('[ˈmaːja]');
  await press('Inflection');
  expect(await eventually(() => screen.queryAllByTestId('marked-form'))).toHaveTextContent('mājās');
});

test('a grade moves the review on, and undo moves it back', async () => {
  await start({ initialUrl: '/study' });
  await press('Top 50 words');
  await press(/^Learn new/);
  await press('Show answer');
  await press('Good');
  await see('1 / 10');
  await pressNamed('button', 'Undo the last grade');
  expect(await see('0 / 10')).toBeOnTheScreen();
});

test('a star that cannot be stored says so, and one that can reaches Favourites', async () => {
  const faults = await start({ initialUrl: '/search?q=suns' });
  await press('suns');
  faults.pattern = /INTO favourites/;
  await pressNamed('button', 'Add to favourites');
  await see(/^Not saved/);
  faults.pattern = undefined;
  await pressNamed('button', 'Add to favourites');
  await pressNamed('button', 'Back');
  await pressNamed('tab', 'Favourites');
  await see('A–Z');
  expect(await see('suns')).toBeOnTheScreen();
});

test('settings change the language and the theme of Progress', async () => {
  await start({ initialUrl: '/progress' });
  await pressNamed('button', 'Settings');
  await pressNamed('radio', 'Dark');
  await pressNamed('radio', 'Latviešu');
  await pressNamed('button', 'Atpakaļ');
  expect(await see('apgūtu vārdu')).toHaveStyle({ color: '#B5AA9A' });
});

test('text shared from another app opens in the reader', async () => {
  await start({ initialUrl: redirectSystemPath({ path: 'latviandictionary://expo-sharing' }) });
  await press('suns');
  expect(await see(/^dog/)).toBeOnTheScreen();
});

test('a full disk and a failed load are explained, and trying again recovers', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const faults = await start({ faults: { start: new StartError('diskFull'), pattern: /FROM cards/ } });
  await see(/not enough free space/);
  faults.start = undefined;
  await press('Try again');
  await see(/Nothing has been changed or erased/);
  faults.pattern = undefined;
  await press('Try again');
  expect(await see('Try a search')).toBeOnTheScreen();
});

test('a crash on one screen shows a way back, and keeps the search behind it', async () => {
  const logging = jest.spyOn(console, 'error').mockImplementation(() => {});
  const faults = await start({ initialUrl: '/?q=suns' });
  faults.pattern = /JOIN entry/;
  await press('suns');
  await see('This screen ran into a problem');
  await pressNamed('button', 'Back');
  expect(await see(/^dog/)).toBeOnTheScreen();
  logging.mockRestore();
});
