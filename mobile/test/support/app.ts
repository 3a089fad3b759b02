import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { join } from 'node:path';
import { AppState, DeviceEventEmitter } from 'react-native';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { useToast } from '@/store/toast';
import { eventually, kill, listStored, startSignedIn } from './phone';

injectData(JSON.parse(process.env.NATIVE_STYLES));

/** Mounts the app's own routes, as a launch or a link does. */
export function openApp(initialUrl = '/') {
  renderRouter(join(__dirname, '../../app'), { initialUrl });
  jest.useRealTimers();
}

/** Opens the app with a session that was stored earlier: the employee's, unless another is given. */
export async function openSignedIn(url = '/', login = undefined) {
  await startSignedIn(login);
  await kill();
  openApp(url);
}

export async function reopen(url = '/') {
  await listStored();
  cleanup();
  await kill();
  openApp(url);
}

/** Text outside a Text shows in a browser, and crashes a phone. */
function looseText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(looseText);
}

const inFront = (node) => !node || (node.props.navigation?.isFocused() !== false && inFront(node.parent));

/** Each place where the screen in front draws this text, whether or not a screen reader is given it. */
export const drawn = (text) => screen.queryAllByText(text, { includeHiddenElements: true }).filter(inFront);

function topmost(found, name) {
  if (found.length === 0)
    throw new Error(
      `No ${name} among: ${drawn(/./)
        .map(({ props }) => props.children)
        .join(' | ')}`,
    );
  return found.at(-1);
}

export async function see(text) {
  const found = await eventually(() => topmost(drawn(text), text));
  expect(looseText(screen.UNSAFE_root)).toEqual([]);
  return found;
}

export const gone = (text) => eventually(() => expect(drawn(text).length).toBe(0));

/** Presses what bears this label or text, once it is enabled and within a screen reader's reach. */
export async function press(name) {
  const target = await eventually(() => {
    const found = screen.queryAllByLabelText(name).at(-1) ?? topmost(screen.queryAllByText(name), name);
    expect(found).toBeEnabled();
    return found;
  });
  fireEvent.press(target);
}

export async function type(label, text) {
  fireEvent.changeText(await eventually(() => screen.getByLabelText(label)), text);
}

/** The native views of one kind, as native-modules.js names them. */
export const hosts = (name) => screen.UNSAFE_queryAllByType(name);

export const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

/** Puts the app in the background, and brings it to the front again. */
export function comeBack() {
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  for (const state of ['background', 'active'])
    act(() => listeners.forEach(([, listener]) => listener(state)));
}

let complaints;

beforeEach(() => {
  // Answers come from a real server in their own time, so React schedules its work as it does in the app.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  AppState.addEventListener.mockClear().mockReturnValue({ remove() {} });
  complaints = [];
  // NativeWind reports a class that forces a remount through `log`.
  for (const level of ['error', 'warn', 'log'])
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
});

afterEach(() => {
  useToast.setState({ message: null });
  expect(complaints).toEqual([]);
});
