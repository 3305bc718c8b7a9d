import { html } from 'hono/html';
import { couponCard, type ShownCoupon } from './coupon';
import { page, type Frame, type Markup } from './frame';

interface JoinForm {
  gift: ShownCoupon | undefined;
  typed?: { name: string; phone: string; consent?: string | undefined };
  /** The names of the fields that were refused. */
  faulty?: readonly string[];
}

/** The form posts to its own address, which says whose poster it was. */
export function joinPage(frame: Frame, { gift, typed, faulty = [] }: JoinForm): Markup {
  const fault = (field: string, message: string) =>
    faulty.includes(field) && html`<span class="fault" role="alert">${message}</span>`;
  return page(
    frame,
    null,
    html` <header>
        <h1>加入${frame.title}</h1>
        <p>享会员价和积分，可在线预订、到店自提。</p>
      </header>
      ${
        gift &&
        html`<h2>新会员礼，送完即止</h2>
          ${couponCard(gift)}`
      }
      <form class="sheet" method="post">
        <label class="field"
          >称呼<input
            name="name"
            value="${typed?.name}"
            required
            maxlength="40"
            autocomplete="name"
            aria-invalid="${String(faulty.includes('name'))}"
          />${fault('name', '请填写称呼。')}</label
        >
        <label class="field"
          >手机号<input
            name="phone"
            value="${typed?.phone}"
            type="tel"
            required
            maxlength="20"
            autocomplete="tel"
            aria-invalid="${String(faulty.includes('phone'))}"
          />${fault('phone', '手机号不对，请检查。')}</label
        >
        <label class="row choice"
          ><input
            type="checkbox"
            name="consent"
            ${typed?.consent && 'checked'}
          />愿意接收优惠信息</label
        >
        <button class="main">加入会员</button>
        <small
          >称呼和手机号仅用于会员服务，可随时到店要求删除。已是会员？请店员出示您的登录码，即可查看原有的积分和订单。</small
        >
      </form>`,
  );
}

export const claimPage = (frame: Frame, campaign: ShownCoupon, couponId: string): Markup =>
  page(
    frame,
    null,
    html` <header><h1>${frame.title}送您一张券</h1></header>
      ${couponCard(campaign)}
      <form class="sheet" method="post">
        <input type="hidden" name="id" value="${couponId}" /><button class="main">立即领取</button>
      </form>`,
  );
