import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseSettings } from '../src/settings.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/quarterturn',
  SMTP_URL: 'smtps://localhost',
  MAIL_FROM: 'sign-in@example.com',
  AUTH_CODE_SECRET: 'x'.repeat(32),
};

describe('parseSettings', () => {
  it('defaults HOST to loopback', () => {
    assert.equal(parseSettings(REQUIRED_VARIABLES).HOST, '127.0.0.1');
  });

  it('treats an empty variable as unset', () => {
    assert.equal(parseSettings({ ...REQUIRED_VARIABLES, PORT: '' }).PORT, 8080);
  });

  for (const [name, value, expectedMessage] of [
    ['DATABASE_URL', 'localhost', /DATABASE_URL: must start with postgres/],
    ['SMTP_URL', 'localhost:25', /SMTP_URL: must start with smtps/],
    ['MAIL_FROM', 'Quarterturn', /MAIL_FROM: must contain an email address/],
    ['AUTH_CODE_SECRET', 'short', /AUTH_CODE_SECRET: .*32/],
    ['TRUSTED_PROXIES', '10.0.0.0/8, true', /TRUSTED_PROXIES: 1: must be an IP address/],
    ['PORT', 'http', /PORT: .*number/],
    ['GOOGLE_SERVICE_ACCOUNT_KEY', 'key.json', /GOOGLE_SERVICE_ACCOUNT_KEY: must be JSON/],
    ['GOOGLE_SERVICE_ACCOUNT_KEY', '{}', /GOOGLE_SERVICE_ACCOUNT_KEY: private_key: is required/],
    ['GOOGLE_SERVICE_ACCOUNT_KEY', '{"private_key":"x"}', /private_key: must be a PEM/],
    ['GOOGLE_PACKAGE_NAME', 'com.example', /GOOGLE_SERVICE_ACCOUNT_KEY must be set together/],
  ]) {
    it(`rejects ${name}=${value}`, () => {
      assert.throws(() => parseSettings({ ...REQUIRED_VARIABLES, [name]: value }), expectedMessage);
    });
  }
});
