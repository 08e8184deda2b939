import fs from 'node:fs';
import {
  isFeedbackSendable,
  MAX_FEEDBACK_LENGTH,
  prepareFeedbackText,
} from '../../src/feedback/feedbackText';

it('has the same limit as the server', () => {
  const openApi = JSON.parse(fs.readFileSync('server/openapi.json', 'utf8'));
  const { maxLength } = openApi.components.schemas.FeedbackSubmission.properties.text;
  expect(MAX_FEEDBACK_LENGTH).toBe(maxLength);
});

it('counts an emoji as one character', () => {
  expect(isFeedbackSendable('🌱'.repeat(MAX_FEEDBACK_LENGTH))).toBe(true);
});

it('does not send blank text', () => {
  expect(isFeedbackSendable(' \n\0')).toBe(false);
});

it('removes NUL characters', () => {
  expect(prepareFeedbackText('a\0b')).toBe('ab');
});
