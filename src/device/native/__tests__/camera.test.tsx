import { mkdtempSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import { act, render } from '@testing-library/react-native';
import { getDefaultCameraDevice } from 'react-native-vision-camera';
import sharp from 'sharp';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { launchTestApp } from '../../../../dev/testing/launchTestApp';
import { createTestServices } from '../../../../dev/testing/services';
import { askFollowUp } from '../../../actions/photoQuestions';
import { createShot } from '../../../actions/photoShot';
import { photoQuestionTable } from '../../../storage/tables';
import { nativeCamera } from '../camera';
import { nativeFiles } from '../files';
import { nativeTextReader } from '../textReader';

const mockPhone = {
  container: '',
  viewProps: null,
  controller: null,
  output: null,
};

jest.mock('react-native-vision-camera', () => ({
  CommonResolutions: {},
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: () => mockPhone.output,
  Camera(props) {
    props.ref.current = { controller: mockPhone.controller };
    mockPhone.viewProps = props;
    return null;
  },
}));

jest.mock('@dr.pogodin/react-native-fs', () => {
  const { existsSync, promises: disk, statSync } = require('node:fs');
  return {
    __esModule: true,
    get DocumentDirectoryPath() {
      return `${mockPhone.container}/Documents`;
    },
    get CachesDirectoryPath() {
      return `${mockPhone.container}/Caches`;
    },
    exists: async path => existsSync(path),
    mkdir: path => disk.mkdir(path, { recursive: true }),
    writeFile: disk.writeFile,
    moveFile: disk.rename,
    unlink: path => disk.rm(path, { recursive: true }),
    readDir: async path =>
      (await disk.readdir(path)).map(name => ({
        name,
        size: statSync(`${path}/${name}`).size,
      })),
  };
});

const SIGN = readFileSync(
  `${__dirname}/../../../../dev/samples/signs/latin.mjpeg`,
);
const recognize = jest.spyOn(TextRecognition, 'recognize');
let home;
let undisposed;

beforeEach(() => {
  home = mkdtempSync(`${tmpdir()}/temavia-phone-`);
  undisposed = 0;
  Object.assign(mockPhone, {
    container: `${home}/First install`,
    viewProps: null,
    controller: {
      maxZoom: 6,
      setZoom: jest.fn(async () => {}),
      setTorchMode: jest.fn(async () => {}),
    },
    output: { capturePhoto: async () => sensorPhoto(SIGN) },
  });
  getDefaultCameraDevice.mockResolvedValue({ hasTorch: true, maxZoom: 120 });
  recognize.mockResolvedValue({ text: 'Old Town Hall', blocks: [] });
});

afterEach(() => rmSync(home, { recursive: true }));

function nativeObject(members) {
  undisposed += 1;
  return { ...members, dispose: () => (undisposed -= 1) };
}

/** As on iOS: the size is upright at once, but the pixels turn and lose their tags only in a resize. */
async function nitroImage(bytes) {
  const { autoOrient: size, exif } = await sharp(bytes).metadata();
  const tagged = exif ? sharp(bytes).keepExif() : sharp(bytes);
  return nativeObject({
    ...size,
    resizeAsync: async (width, height) =>
      nitroImage(
        await sharp(bytes)
          .autoOrient()
          .resize(width, height, { fit: 'fill' })
          .toBuffer(),
      ),
    toEncodedImageDataAsync: async (format, quality) =>
      Uint8Array.from(await tagged.toFormat(format, { quality }).toBuffer()),
  });
}

const sensorPhoto = bytes =>
  nativeObject({ toImageAsync: () => nitroImage(bytes) });

async function mountPreview() {
  const props = {
    active: true,
    torch: false,
    zoom: 1,
    onRunning: jest.fn(),
    onProblem: jest.fn(),
  };
  const { rerender } = render(<nativeCamera.Preview {...props} />);
  await act(async () => {});
  return {
    ...props,
    change: changes =>
      rerender(<nativeCamera.Preview {...props} {...changes} />),
  };
}

async function photograph(ocrLang = 'en') {
  const { onRunning } = await mountPreview();
  act(() => mockPhone.viewProps.onStarted());
  const { app, services } = await launchTestApp({
    ...createTestServices(),
    files: nativeFiles,
    textReader: nativeTextReader,
  });
  const shot = createShot(app, {
    question: 'What?',
    journeyId: null,
    stopId: null,
    placeName: '',
    ocrLang,
  });
  await shot.take(onRunning.mock.lastCall[0]);
  return { services, row: await photoQuestionTable.find(app.db, shot.id) };
}

const openStored = async path =>
  readFileSync(fileURLToPath(await nativeFiles.displayUri(path)));

test('zoom and torch reach the camera only while it runs', async () => {
  const { setZoom, setTorchMode } = mockPhone.controller;
  const { change, onRunning, onProblem } = await mountPreview();
  change({ zoom: 2, torch: true });
  expect(mockPhone.viewProps).toMatchObject({
    isActive: true,
    outputs: [mockPhone.output],
  });
  expect(setZoom).not.toHaveBeenCalled();
  expect(setTorchMode).not.toHaveBeenCalled();

  setZoom.mockRejectedValue(
    new Error('Cancelled due to another zoom value being set.'),
  );
  await act(async () => mockPhone.viewProps.onStarted());
  expect(onRunning.mock.lastCall).toMatchObject([
    { hasTorch: true, maxZoom: 6 },
  ]);
  expect(setZoom).toHaveBeenLastCalledWith(2);
  expect(setTorchMode).toHaveBeenLastCalledWith('on');
  expect(onProblem).not.toHaveBeenCalled();

  change({ active: false });
  expect(mockPhone.viewProps.isActive).toBe(false);
  expect(setTorchMode).toHaveBeenLastCalledWith('off');
  act(() => mockPhone.viewProps.onStopped());
  expect(onRunning).toHaveBeenLastCalledWith(null);
});

test('a failing camera and a missing one are told apart', async () => {
  const failing = await mountPreview();
  mockPhone.viewProps.onError(new Error('Camera is disabled'));
  expect(failing.onProblem.mock.calls).toEqual([['failed']]);

  getDefaultCameraDevice.mockResolvedValue(undefined);
  expect((await mountPreview()).onProblem.mock.calls).toEqual([
    ['unavailable'],
  ]);
});

test.each([
  ['fr', 'Latin'],
  ['zh', 'Chinese'],
  ['ja', 'Japanese'],
  ['ko', 'Korean'],
])(
  'text in %s goes to the %s recogniser, as a file URL',
  async (lang, script) => {
    const { row } = await photograph(lang);
    expect(recognize).toHaveBeenLastCalledWith(
      expect.stringMatching(
        `^file:///.*/First%20install/Caches/scratch/${row.id}.jpg$`,
      ),
      script,
    );
    expect(row.ocrText).toBe('Old Town Hall');
  },
);

describe('the same sign', () => {
  let reader;
  beforeAll(async () => {
    reader = await createWorker('eng', OEM.LSTM_ONLY, {
      langPath: dirname(
        require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'),
      ),
      cacheMethod: 'none',
    });
    await reader.setParameters({
      tessedit_pageseg_mode: PSM.AUTO,
      user_defined_dpi: '400',
    });
  });
  afterAll(() => reader.terminate());

  test.each([
    [1, 0],
    [3, 180],
    [6, 270],
    [8, 90],
  ])(
    'with EXIF orientation %i is stored upright, without metadata, and reads the same',
    async (orientation, sensorAngle) => {
      const tagged = await sharp(SIGN)
        .rotate(sensorAngle)
        .withMetadata({ orientation })
        .withExifMerge({
          IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 0/1 0/1' },
        })
        .toBuffer();
      mockPhone.output.capturePhoto = async () => sensorPhoto(tagged);
      recognize.mockImplementation(
        async url => (await reader.recognize(fileURLToPath(url))).data,
      );

      const { row } = await photograph();
      const { width, height, format, exif } = await sharp(
        await openStored(row.imagePath),
      ).metadata();
      expect({ width, height, format, exif }).toEqual({
        width: 720,
        height: 960,
        format: 'jpeg',
        exif: undefined,
      });
      expect(row.ocrText).toMatch(/^Old Town Hall\s+Completed in 1869$/);
      expect(undisposed).toBe(0);
    },
  );
});

test('a photo opens, and can be asked about, after an update moves the app folder', async () => {
  const { services, row } = await photograph();
  const readBoth = () =>
    Promise.all([row.imagePath, row.thumbnailPath].map(openStored));
  const before = await readBoth();

  renameSync(mockPhone.container, `${home}/Updated`);
  mockPhone.container = `${home}/Updated`;
  const { app } = await launchTestApp(services);

  expect(await readBoth()).toEqual(before);
  await askFollowUp(app, row, 'Why?');
  expect(
    readFileSync(fileURLToPath(services.api.calls.at(-1).upload.uri)),
  ).toEqual(before[0]);
});
