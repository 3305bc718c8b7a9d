import { isImei } from '@phone-retail/core';
import BarcodeScanning from '@react-native-ml-kit/barcode-scanning';
import { Camera } from 'expo-camera';
import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { LanguageProvider } from '@/i18n';
import { ScanField } from './ScanField';

jest.mock('@react-native-ml-kit/barcode-scanning', () => ({ scan: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///box.jpg' }] }),
}));

const I1 = '869999010000019';
const I2 = '869999010000027';
const FILM = '6901234567892';

function Field(props) {
  const [text, setText] = useState('');
  return <ScanField label="搜索" value={text} onChangeText={setText} {...props} />;
}

function show(props = {}, otherRoutes = {}) {
  const scans = [];
  renderRouter(
    {
      _layout: () => <Stack />,
      index: () => <Field onScan={(code) => scans.push(code)} {...props} />,
      ...otherRoutes,
    },
    { wrapper: LanguageProvider },
  );
  return scans;
}

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const submit = (field, text) => fireEvent(field, 'submitEditing', { nativeEvent: { text } });
const gun = () => screen.getByTestId('scanner-gun', { includeHiddenElements: true });

function frames(count, ...codes) {
  for (let frame = 0; frame < count; frame++) {
    for (const data of codes) fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data });
    wait(100);
  }
}

test('Enter sends what was typed, in half-width', () => {
  const scans = show();
  submit(screen.getByLabelText('搜索'), '８６９９９９０１０００００１９ ');
  submit(screen.getByLabelText('搜索'), ' ');
  expect(scans).toEqual([I1]);
});

test('a gun is heard once, with Enter or with no suffix', () => {
  const scans = show();
  fireEvent.changeText(gun(), I1);
  submit(gun(), I1);
  wait(1000);
  fireEvent.changeText(gun(), FILM);
  wait(1000);
  expect(scans).toEqual([I1, FILM]);
});

test('only the screen in front hears the gun', () => {
  const onPaymentScan = jest.fn();
  const scans = show({}, { payment: () => <Field onScan={onPaymentScan} /> });
  act(() => router.push('/payment'));
  submit(gun(), I1);
  act(() => router.back());
  submit(gun(), I2);
  expect(onPaymentScan.mock.calls).toEqual([[I1]]);
  expect(scans).toEqual([I2]);
});

test('the camera closes after one code', async () => {
  const scans = show();
  await press('用相机扫码');
  frames(1, FILM);
  expect(scans).toEqual([FILM]);
  expect(screen.queryByTestId('camera')).toBeNull();
});

test('a film in 30 frames is one film, and the next one shown is another', async () => {
  const scans = show({ continuous: true });
  await press('用相机扫码');
  frames(30, FILM);
  expect(scans).toEqual([FILM]);
  wait(2000);
  frames(5, FILM);
  expect(scans).toEqual([FILM, FILM]);
});

test("a box's IMEI wins over its barcode, whichever is read first", async () => {
  const scans = show({ continuous: true, prefer: isImei });
  await press('用相机扫码');
  frames(2, FILM);
  frames(10, FILM, I1);
  wait(2000);
  frames(2, I2);
  frames(10, FILM, I2);
  expect(scans).toEqual([I1, I2]);
});

test('a denied camera says so and offers typing', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const scans = show();
  await press('用相机扫码');
  expect(screen.getByText('未获得相机权限')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('手动输入'), I1);
  await press('使用此码');
  expect(scans).toEqual([I1]);
});

test('a photo with no code says so, and one with several asks which', async () => {
  const scans = show({ prefer: isImei });
  await press('用相机扫码');
  BarcodeScanning.scan.mockResolvedValueOnce([]);
  await press('从照片识别');
  expect(screen.getByText(/没有找到条码/)).toBeOnTheScreen();

  BarcodeScanning.scan.mockResolvedValueOnce([FILM, I1, I2].map((value) => ({ value })));
  await press('从照片识别');
  expect(screen.queryByText(FILM)).toBeNull();
  await press(I2);
  expect(scans).toEqual([I2]);
});

test('a single-use sample is made anew for each tap', async () => {
  const codes = [I1, I2];
  const scans = show({ samples: [{ label: '付款码', code: () => codes.shift() }] });
  await press('付款码');
  await press('付款码');
  expect(scans).toEqual([I1, I2]);
});
