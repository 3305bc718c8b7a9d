/** Set these two before uploading. The address must be HTTPS, and allow-listed in WeChat's console. */
export const SERVER_URL = 'https://shop.example.com';
export const COMPANY_CODE = 'ABC123';
