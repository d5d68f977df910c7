import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { getSkinTone } from '../../src/components/art/artworkVariants.js';
import { POSE_NAMES } from '../../src/components/art/poseImages.js';
import { PHASES } from '../../src/domain/constants.js';
import { readLaunchPractices } from '../support/practiceFixtures.js';

const POSE_DIRECTORY = path.resolve(__dirname, '../../assets/poses');
const SOUND_DIRECTORY = path.resolve(__dirname, '../../assets/sounds');
const OPENAPI_PATH = path.resolve(__dirname, '../../../../services/api/openapi/v1.json');
const launchPractices = readLaunchPractices();

test('every pose file is registered', () => {
  const fileNames = readdirSync(POSE_DIRECTORY).filter(name => name.endsWith('.svg'));

  expect(new Set(POSE_NAMES.map(name => `${name}.svg`))).toEqual(new Set(fileNames));
});

test.each(POSE_NAMES)('%s uses the skin colour that .svgrrc replaces', poseName => {
  const config = JSON.parse(readFileSync(path.join(POSE_DIRECTORY, '.svgrrc'), 'utf8'));
  const [skinColor] = Object.keys(config.replaceAttrValues);

  expect(readFileSync(path.join(POSE_DIRECTORY, `${poseName}.svg`), 'utf8')).toContain(skinColor);
});

test('the app has every pose that the API accepts', () => {
  const { paths } = JSON.parse(readFileSync(OPENAPI_PATH, 'utf8'));
  const { schema } = paths['/v1/editor/practices'].post.requestBody.content['application/json'];
  const apiPoseNames = schema.properties.coverPose.enum.filter(Boolean);

  expect(new Set(POSE_NAMES)).toEqual(new Set(apiPoseNames));
});

test('the launch practices show at least four skin tones', () => {
  expect(new Set(launchPractices.map(getSkinTone)).size).toBeGreaterThanOrEqual(4);
});

test('the bell and a loop for each phase take at most 3 MB', () => {
  const byteCounts = ['bell', ...PHASES].map(
    name => statSync(path.join(SOUND_DIRECTORY, `${name}.m4a`)).size
  );

  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThanOrEqual(3e6);
});
