import { spawnSync } from 'node:child_process';
import { getAbsolutePath } from './support/repository';

function loadMetroConfig(nodeEnv, feedbackApiUrl) {
  return spawnSync(process.execPath, ['metro.config.js'], {
    cwd: getAbsolutePath(),
    encoding: 'utf8',
    env: { ...process.env, NODE_ENV: nodeEnv, EXPO_PUBLIC_FEEDBACK_API_URL: feedbackApiUrl },
  });
}

test.each([undefined, 'http://feedback.example.com', 'feedback.example.com'])(
  'a release bundle is refused with the feedback address %s',
  feedbackApiUrl => {
    const { status, stderr } = loadMetroConfig('production', feedbackApiUrl);
    expect(status).toBe(1);
    expect(stderr).toContain(`EXPO_PUBLIC_FEEDBACK_API_URL, got "${feedbackApiUrl ?? ''}"`);
  },
);

test('a release bundle accepts an https feedback address', () => {
  expect(loadMetroConfig('production', 'https://feedback.example.com').status).toBe(0);
});

test('a debug bundle needs no feedback address', () => {
  expect(loadMetroConfig('development', undefined).status).toBe(0);
});
