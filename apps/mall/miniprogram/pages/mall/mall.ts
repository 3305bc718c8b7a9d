import { COMPANY_CODE, SERVER_URL } from '../../config';

const MALL_URL = `${SERVER_URL}/mall/${COMPANY_CODE}`;

/** The address that opens the mall as this user, or null if the shop does not know them yet. */
async function signIn(phoneCode?: string): Promise<string | null> {
  const { code: loginCode } = await wx.login();
  return new Promise((resolve, reject) => {
    wx.request<{ path: string | null }>({
      url: `${MALL_URL}/mini-sessions`,
      method: 'POST',
      data: { loginCode, phoneCode },
      success({ statusCode, data: { path } }) {
        if (statusCode === 200) resolve(path && SERVER_URL + path);
        else reject(new Error(`Signing in was refused with ${statusCode}`));
      },
      fail: ({ errMsg }) => reject(new Error(errMsg)),
    });
  });
}

Component({
  data: { url: '', fault: '', busy: false },
  lifetimes: {
    attached() {
      void this.enter();
    },
  },
  methods: {
    async enter(phoneCode?: string) {
      this.setData({ busy: true, fault: '' });
      try {
        this.setData({ busy: false, url: (await signIn(phoneCode)) ?? '' });
      } catch {
        this.setData({ busy: false, fault: '登录没有成功，请检查网络后重试。' });
      }
    },
    /** There is no code if the user declined. */
    onPhoneShared({ detail: { code } }: { detail: { code?: string } }) {
      if (code) void this.enter(code);
    },
    browse() {
      this.setData({ url: MALL_URL });
    },
  },
});
