import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { openApp, pass } from '../support/app';

const KEYBOARD = { endCoordinates: { screenX: 0, screenY: 360, width: 360, height: 280 } };

async function keyboard(event) {
  await act(async () => DeviceEventEmitter.emit(event, KEYBOARD));
}

async function layOut(element, y, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y, width: 320, height } } });
  await pass();
}

afterEach(() => keyboard('keyboardDidHide'));

test("the editor's tools give their room to the text while the keyboard is up", async () => {
  await openApp({ path: 'notes/new' });
  await keyboard('keyboardDidShow');
  expect(screen.queryByLabelText('Paylaş')).toBeNull();
  expect(screen.getByLabelText('Klavyeyi kapat')).toBeVisible();
});

describe('the checklist item being typed', () => {
  const lastScroll = () => jest.mocked(ScrollView.prototype.scrollTo).mock.lastCall[0].y;

  beforeEach(async () => {
    await openApp({ path: 'notes/new?starter=packing' });
    await layOut(screen.getByLabelText('Madde ekle'), 0, 500);
    await layOut(screen.getByLabelText('9. madde'), 400, 50);
    fireEvent(screen.getByLabelText('9. madde'), 'focus');
    await layOut(screen.getByLabelText('Madde ekle'), 0, 200);
  });

  test('is scrolled into the room that the keyboard leaves', () => {
    expect(lastScroll()).toBe(250);
  });

  test('stays in view when it wraps onto another line', async () => {
    await layOut(screen.getByLabelText('9. madde'), 400, 75);
    expect(lastScroll()).toBe(275);
  });
});

test("the gate's picture makes way for the keyboard, and its field stays the same one", async () => {
  await openApp({ path: 'notes', guest: false });
  const field = screen.getByLabelText('16 haneli kod');
  await keyboard('keyboardDidShow');
  expect(screen.queryByText('Refik')).toBeNull();
  expect(field).toBeOnTheScreen();
});

test("a form's field that the keyboard has covered is scrolled up, with room for its error", async () => {
  await openApp({ path: 'hotel/details' });
  const endingAt = (bottom) => ({ getBoundingClientRect: () => ({ bottom }) });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(endingAt(500));
  const view = { ...endingAt(300), scrollTop: 10, contains: () => true };
  jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValueOnce(view);
  await keyboard('keyboardDidShow');
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 234 });
});
