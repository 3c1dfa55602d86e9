import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { signOut } from '@/data/session';
import { agency, device, openApp, restartApp, setNetwork } from './harness';
import { cachedFiles, cacheFolder, pickerCopy } from './phone-files';

jest.mock('expo-file-system', () => jest.requireActual('./phone-files').expoFileSystem);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// Under test, Expo would look for a DOM component's page on a development server.
jest.mock('expo/src/dom/base', () => ({ getBaseURL: () => 'www.bundle' }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const photo = readFileSync(join(__dirname, '../assets/icon.png'));
const pdf = Buffer.from('%PDF-1.4 sample');

const press = async (name) => fireEvent.press((await screen.findAllByRole('button', { name }))[0]);

function allowPhotos(granted) {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted });
}

async function pickDocument(name, bytes) {
  const uri = pickerCopy(`DocumentPicker/${crypto.randomUUID()}.pdf`, bytes);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name, mimeType: 'application/pdf' }] });
  await press('Document');
}

beforeEach(() => jest.clearAllMocks());
afterAll(() => rmSync(cacheFolder, { recursive: true }));

test('photos from the camera and the library go into a reply', async () => {
  const { staff } = agency;
  const task = await staff.create('/tasks', { title: 'Site survey', assignee_ids: [staff.id] });
  allowPhotos(true);
  const asset = (name, fileName) => ({
    uri: pickerCopy(`ImagePicker/${name}`, photo),
    fileName,
    mimeType: 'image/png',
  });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [asset('shot.png', null)] });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [asset('a.png', 'IMG_1.HEIC'), asset('b.png', 'اللوحة.png')],
  });
  await openApp(staff, `/tasks/${task.id}`);

  await press('Attach files');
  await press('Camera');
  await screen.findByRole('button', { name: 'Remove shot.png' });
  await press('Attach files');
  await press('Photo library');
  await waitFor(() => expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(3));
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 9 }),
  );
  await press(/^Send/);

  await screen.findByRole('button', { name: 'Open IMG_1.png' });
  const [{ files }] = await staff.list(`/tasks/${task.id}/responses`);
  expect(files.map(({ name }) => name).sort()).toEqual(['IMG_1.png', 'shot.png', 'اللوحة.png']);
  await waitFor(() => expect(cachedFiles()).toEqual([]));
});

test('a file picked offline is uploaded after a restart, and forgotten at sign-out', async () => {
  const person = await agency.hire('staff');
  const task = await person.create('/tasks', { title: 'Permit', assignee_ids: [person.id] });
  await openApp(person, `/tasks/${task.id}`);
  await press('Attach files');
  setNetwork(false);
  await pickDocument('Permit.pdf', pdf);
  await screen.findByText(/will upload when you are back online/);

  const [copy] = cachedFiles();
  const restarted = restartApp(`/tasks/${task.id}`);
  // The harness quits by ending the session, which wipes what a real restart leaves.
  pickerCopy(copy, pdf);
  setNetwork(true);
  await restarted;
  await screen.findByRole('button', { name: 'Remove Permit.pdf' });
  await screen.findByText('1 KB');

  const stored = () => [...device.database.values()].join();
  expect(stored()).toContain('Permit.pdf');
  await signOut();
  expect(stored()).not.toContain('Permit.pdf');
});

test('a denied permission is explained with a way to Settings, and documents still work', async () => {
  allowPhotos(false);
  await openApp(agency.staff, '/files');
  await press('Upload files');
  await press('Camera');
  await screen.findByText(/may not use the camera/);
  await press('Photo library');
  await screen.findByText(/may not open your photos/);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();

  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  await pickDocument('Rates.pdf', pdf);
  await waitFor(async () =>
    expect((await agency.staff.list('/files')).map(({ name }) => name)).toContain('Rates.pdf'),
  );
});

test('a PDF opens in the app’s own web view, is shared by name, and is wiped at sign-out', async () => {
  const clearPictures = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  const person = await agency.hire('staff');
  await openApp(person, '/files');
  await press('Upload files');
  await pickDocument('عرض السعر.pdf', pdf);
  await press(/^عرض السعر.pdf/);

  const webView = await waitFor(() => screen.UNSAFE_getByType('WebView'));
  const { address } = webView.props.injectedJavaScriptObject.initialProps.props;
  expect(address.uri).not.toContain(person.token);
  expect(await (await fetch(address.uri, address)).text()).toBe(String(pdf));

  await press('Save or share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(readFileSync(fileURLToPath(shareAsync.mock.calls[0][0]))).toEqual(pdf);
  expect(cachedFiles()).toEqual(['Downloads/عرض السعر.pdf']);

  await press('Back');
  setNetwork(false);
  await press('Upload files');
  await pickDocument('Unsent.pdf', pdf);
  await screen.findByText(/will upload when you are back online/);
  clearPictures.mockClear();
  await signOut();
  expect(cachedFiles()).toEqual([]);
  expect(clearPictures).toHaveBeenCalled();
});
