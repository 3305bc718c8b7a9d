import { useLingui } from '@lingui/react/macro';
import { api, DestinationAddress } from '@phone-retail/core';
import { useState } from 'react';
import { command } from '@/data';
import { FieldError, FormSheet, Segmented, toast, useAppForm } from '@/ui';
import { FAILURES } from './words';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

const BLANK = {
  kind: 'bucket' as DestinationAddress['kind'],
  path: '',
  endpoint: '',
  bucket: '',
  region: '',
  accessKey: '',
  secretKey: '',
  pathStyle: false,
};

export function NewDestinationSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const [kind, setKind] = useState(BLANK.kind);

  const form = useAppForm({
    schema: DestinationAddress,
    defaultValues: BLANK,
    messages: {
      path: t`Give the full path, such as /mnt/nas/shop.`,
      endpoint: t`Start with https:// and give only the host name.`,
      bucket: t`Use small letters, digits and hyphens.`,
    },
    async onSubmit(address) {
      const { failure } = await command(api.addBackupDestination, { address });
      // No one field is to blame, so it shows above the button.
      if (failure) throw new FieldError('', `${t(FAILURES[failure.reason])}\n${failure.detail}`);
      toast.success(t`Added. Its first backup has started.`);
      onClose();
    },
  });

  function choose(chosen: typeof kind) {
    setKind(chosen);
    form.setFieldValue('kind', chosen);
  }

  return (
    <FormSheet
      form={form}
      title={t`Add a destination`}
      submitLabel={t`Test and add`}
      onClose={onClose}
    >
      <Segmented
        label={t`Kind of destination`}
        value={kind}
        onChange={choose}
        options={[
          { value: 'bucket', label: t`Cloud storage` },
          { value: 'folder', label: t`Folder` },
        ]}
      />
      {kind === 'folder' ? (
        <form.AppField name="path">
          {(field) => (
            <field.Text
              {...VERBATIM}
              label={t`Folder on the server`}
              hint={t`A network drive or a second disk, such as /mnt/nas/shop`}
            />
          )}
        </form.AppField>
      ) : (
        <>
          <form.AppField name="endpoint">
            {(field) => (
              <field.Text
                {...VERBATIM}
                inputMode="url"
                label={t`Service address`}
                hint={t`Any service that speaks S3, such as https://cos.ap-guangzhou.myqcloud.com`}
              />
            )}
          </form.AppField>
          <form.AppField name="bucket">
            {(field) => <field.Text {...VERBATIM} label={t`Bucket`} />}
          </form.AppField>
          <form.AppField name="accessKey">
            {(field) => <field.Text {...VERBATIM} label={t`Access key ID`} />}
          </form.AppField>
          <form.AppField name="secretKey">
            {(field) => <field.Text {...VERBATIM} secureTextEntry label={t`Secret access key`} />}
          </form.AppField>
          <form.AppField name="region">
            {(field) => (
              <field.Text {...VERBATIM} label={t`Region`} hint={t`May usually be left empty`} />
            )}
          </form.AppField>
          <form.AppField name="pathStyle">
            {(field) => <field.Switch label={t`Path-style addresses (for your own MinIO)`} />}
          </form.AppField>
        </>
      )}
    </FormSheet>
  );
}
