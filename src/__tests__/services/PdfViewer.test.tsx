import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { PdfViewer } from '@/services/device/PdfViewer';

// The library's own JavaScript runs. Without `config` or `fetch` here, a download would fail the tests.
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn() },
}));

const PATH = '/exports/Visa #2 100% %41 جواز 🛂.pdf';

function renderViewer() {
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() };
  render(<PdfViewer path={PATH} {...callbacks} />);
  return callbacks;
}

function getNativeView() {
  return screen.UNSAFE_getByType('RNPDFPdfView');
}

function sendNativeMessage(message) {
  fireEvent(getNativeView(), 'change', { nativeEvent: { message } });
}

test('the native view opens the original path', () => {
  renderViewer();

  const { path } = getNativeView().props;
  expect(Platform.OS === 'ios' ? decodeURIComponent(path) : path).toBe(PATH);
});

test('reports a completed load', () => {
  const { onLoad } = renderViewer();

  sendNativeMessage('loadComplete|1|595|842');

  expect(onLoad).toHaveBeenCalledTimes(1);
});

test('reports a failed load', () => {
  const { onError } = renderViewer();

  sendNativeMessage('error|Load pdf failed');

  expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed'));
});

test('a tapped link is not opened', () => {
  renderViewer();

  sendNativeMessage('linkPressed|https://example.com');

  expect(Linking.openURL).not.toHaveBeenCalled();
});
