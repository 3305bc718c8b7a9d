import { useLingui } from '@lingui/react/macro';
import {
  api,
  campaignFault,
  joinPath,
  posterToHtml,
  posterToSvg,
  type MallSettings,
  type Poster,
} from '@phone-retail/core';
import { useState } from 'react';
import { View } from 'react-native';
import { LoopbackNotice, useColleaguesHere, useOutsideAddress } from '@/areas/accounts';
import { describeProblem, useApi, useCan, useToday, useWorkplace } from '@/data';
import { printPage, SvgPicture } from '@/device/printer';
import {
  asOptions,
  Banner,
  Button,
  EmptyState,
  Failure,
  Loaded,
  Pane,
  Screen,
  Segmented,
  Select,
  useAction,
} from '@/ui';
import { GrowthSection } from './GrowthSection';

export function PosterScreen() {
  const { t } = useLingui();
  const query = useApi(api.getMallSettings, {});
  return (
    <Screen title={t`Win customers`} scroll={false}>
      <Loaded query={query}>
        {(settings) =>
          settings.open ? (
            <PosterPane settings={settings} />
          ) : (
            <EmptyState icon="qr-code" title={describeProblem('mall_closed')} />
          )
        }
      </Loaded>
    </Screen>
  );
}

function PosterPane({
  settings: { look, title, welcomeCampaignId: campaignId },
}: {
  settings: MallSettings;
}) {
  const { t } = useLingui();
  const { company, store, storeId } = useWorkplace();
  const address = useOutsideAddress();
  const colleagues = useColleaguesHere();
  const [userId, setUserId] = useState<string | undefined>(undefined);
  const [leadsToFollow, setLeadsToFollow] = useState(false);
  const gift = useApi(
    api.getCampaign,
    useCan('coupons.send') && campaignId ? { campaignId } : null,
  ).data;
  const today = useToday();
  const followCode = useApi(api.createFollowCode, leadsToFollow ? { storeId, userId } : null);
  const { run } = useAction();

  const link = leadsToFollow
    ? followCode.data?.url
    : address + joinPath(company.code, { storeId, userId });
  // Customers read it, so it is in Chinese whatever the app's language.
  const poster: Poster | undefined = link
    ? {
        look,
        title,
        link,
        headline: leadsToFollow ? '关注公众号' : '扫码加入会员',
        offer:
          gift && !campaignFault(gift, today) ? `即送「${gift.name}」` : '会员价 · 积分 · 在线预订',
        footer: [store.name, colleagues.find(({ id }) => id === userId)?.name]
          .filter(Boolean)
          .join(' · '),
      }
    : undefined;
  const aims = [
    { value: false, label: t`Sign up in the mall` },
    { value: true, label: t`Follow in WeChat` },
  ];

  return (
    <Pane
      footer={
        poster && (
          <Button
            variant="primary"
            icon="printer"
            label={t`Print the poster`}
            onPress={() => run(() => printPage(posterToHtml(poster)))}
          />
        )
      }
    >
      <Segmented
        label={t`Poster`}
        options={aims}
        value={leadsToFollow}
        onChange={setLeadsToFollow}
      />
      <Select
        hideLabel
        label={t`Whose poster`}
        options={[{ value: undefined, label: store.name }, ...asOptions(colleagues)]}
        value={userId}
        onChange={setUserId}
      />
      {leadsToFollow && followCode.error && (
        <Failure error={followCode.error} onRetry={() => void followCode.refetch()} />
      )}
      {link === null && (
        <Banner
          tone="danger"
          message={t`WeChat made no code. It takes a verified service account.`}
        />
      )}
      {!leadsToFollow && <LoopbackNotice address={address} />}
      {poster && (
        <View testID="poster" style={{ width: 260, aspectRatio: 210 / 297, alignSelf: 'center' }}>
          <SvgPicture svg={posterToSvg(poster).svg} />
        </View>
      )}
      <GrowthSection />
    </Pane>
  );
}
