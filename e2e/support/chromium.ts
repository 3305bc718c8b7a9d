export const CHROMIUM = {
  executablePath: process.env.CHROMIUM_PATH,
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    // A name that is not localhost, to see the app as a phone on the shop's Wi-Fi does.
    '--host-resolver-rules=MAP shop.test 127.0.0.1',
  ],
};
