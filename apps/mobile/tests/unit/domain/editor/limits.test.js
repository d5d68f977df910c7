import openApiDocument from '../../../../../../services/api/openapi/v1.json';
import { POSE_NAMES } from '../../../../src/components/art/poseImages.js';
import { EVENT_LIMITS } from '../../../../src/domain/editor/eventForm.js';
import {
  BREATH_LIMITS,
  PRACTICE_LIMITS,
  STEP_LIMITS,
} from '../../../../src/domain/editor/practiceForm.js';
import { SHORT_TEXT_LIMITS } from '../../../../src/domain/editor/textForms.js';

function getBodyProperties(type) {
  const { requestBody } = openApiDocument.paths[`/v1/editor/${type}`].post;
  return requestBody.content['application/json'].schema.properties;
}

const stepProperties = getBodyProperties('practices').steps.items.properties;

test.each([
  ['practice', PRACTICE_LIMITS, getBodyProperties('practices')],
  ['step', STEP_LIMITS, stepProperties],
  ['breath pattern', BREATH_LIMITS, stepProperties.breathPattern.properties],
  ['hint', SHORT_TEXT_LIMITS, getBodyProperties('hints')],
  ['prompt', SHORT_TEXT_LIMITS, getBodyProperties('prompts')],
  ['event', EVENT_LIMITS, getBodyProperties('events')],
])('the %s form has the limits of the API', (name, formLimits, apiProperties) => {
  expect(apiProperties).toMatchObject(formLimits);
});

test('the pose picker offers exactly the poses that the API accepts', () => {
  expect(new Set(POSE_NAMES)).toEqual(new Set(stepProperties.pose.enum));
});
