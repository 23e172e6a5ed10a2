/** The server's variables for development and tests, apart from DATABASE_URL and SMTP_URL. */
export const DEV_ENVIRONMENT = {
  MAIL_FROM: 'Quarterturn <sign-in@quarterturn.test>',
  AUTH_CODE_SECRET: 'development-only-secret-of-no-value',
  // Every browser and test on this computer shares one IP address.
  IP_REQUEST_LIMIT: '10000',
};
