import { useLingui } from '@lingui/react/macro';
import {
  api,
  DEFAULT_RECEIPT_TEMPLATE,
  layOutReceipt,
  MAX_LOGO_BYTES,
  MINUTE,
  PrintTemplateFields,
  Problem,
  SAMPLE_RECEIPT,
  SLIP_LIMITS,
  type Bitmap,
  type PaperWidth,
  type PrintTemplate,
} from '@phone-retail/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { command, newId, till, useCollection, useIsLoaded, useWorkplace } from '@/data';
import { pickPicture } from '@/device/printer';
import {
  Banner,
  Button,
  confirm,
  goBack,
  LoadingState,
  Pane,
  Row,
  Screen,
  Section,
  Segmented,
  SplitView,
  toast,
  useAction,
  useAppForm,
  useBinding,
  useFormLeaveGuard,
  useLayout,
} from '@/ui';
import { SlipPreview } from './SlipPreview';

export function TemplateEditorScreen() {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  const templates = useCollection('printTemplates');
  if (!useIsLoaded('printTemplates')) return <LoadingState />;
  return (
    <TemplateForm
      template={templates.find(({ id }) => id === templateId)}
      isFirst={templates.length === 0}
    />
  );
}

function TemplateForm(props: { template: PrintTemplate | undefined; isFirst: boolean }) {
  const { t } = useLingui();
  const { store, userId, role } = useWorkplace();
  const isPhone = useLayout() === 'phone';
  const { run } = useAction();
  const [{ template, isFirst, templateId }] = useState(() => ({
    ...props,
    templateId: props.template?.id ?? newId(),
  }));

  const form = useAppForm({
    schema: PrintTemplateFields,
    defaultValues: { ...DEFAULT_RECEIPT_TEMPLATE, name: '', isDefault: isFirst, ...template },
    async onSubmit(fields) {
      await command(api.savePrintTemplate, { ...fields, templateId });
      toast.success(t`Saved`);
      goBack('/settings/templates');
    },
  });
  useFormLeaveGuard(form);

  async function remove() {
    if (
      !(await confirm({ title: t`Delete this template?`, confirmLabel: t`Delete`, danger: true }))
    )
      return;
    form.reset();
    await command(api.deletePrintTemplate, { templateId });
    goBack('/settings/templates');
  }

  const preview = (
    <form.Subscribe selector={(state) => state.values}>
      {(values) => <SlipPreview slip={layOutReceipt({ ...SAMPLE_RECEIPT, store }, values)} />}
    </form.Subscribe>
  );
  const fields = (
    <Pane
      footer={
        <form.AppForm>
          <form.SubmitButton label={t`Save`} />
        </form.AppForm>
      }
    >
      <Section padded>
        <form.AppField name="name">
          {(field) => <field.Text label={t`Template name`} />}
        </form.AppField>
        <form.AppField name="widthMm">{() => <WidthChoice />}</form.AppField>
        <form.AppField name="logo">{() => <LogoChoice />}</form.AppField>
        <form.AppField name="header">
          {(field) => <field.Text label={t`Header`} multiline maxLength={300} />}
        </form.AppField>
        <form.AppField name="footer">
          {(field) => <field.Text label={t`Footer`} multiline maxLength={500} />}
        </form.AppField>
        <form.AppField name="qrContent">
          {(field) => (
            <field.Text
              label={t`QR code content`}
              hint={t`A link, such as the shop's official account. Empty prints no code.`}
              autoCapitalize="none"
              maxLength={SLIP_LIMITS.qrLength}
            />
          )}
        </form.AppField>
        <form.AppField name="isDefault">
          {(field) => <field.Switch label={t`Use by default`} />}
        </form.AppField>
      </Section>
      {isPhone && preview}
      {template && (template.createdBy === userId || role.key === 'owner') && (
        <Button variant="danger" icon="trash" label={t`Delete`} onPress={() => run(remove)} />
      )}
    </Pane>
  );
  return (
    <Screen title={template?.name ?? t`Add a template`} scroll={false}>
      <SplitView narrow="detail" list={fields} detail={!isPhone && <Pane>{preview}</Pane>} />
    </Screen>
  );
}

function WidthChoice() {
  const { t } = useLingui();
  const { value, onChange } = useBinding<PaperWidth>();
  const options = ([58, 80] as const).map((width) => ({ value: width, label: `${width} mm` }));
  return <Segmented label={t`Paper width`} options={options} value={value} onChange={onChange} />;
}

function LogoChoice() {
  const { t } = useLingui();
  const { value, onChange } = useBinding<Bitmap | null>();
  const [refusal, setRefusal] = useState<string | null>(null);
  const { busy, run } = useAction(setRefusal);

  async function upload() {
    setRefusal(null);
    const image = await pickPicture();
    if (image === null) return;
    if (image.length * 0.75 > MAX_LOGO_BYTES) throw new Problem('logo_too_large');
    onChange(await till.account.call(api.convertLogo, { image }, { deadlineMs: MINUTE }));
  }
  return (
    <>
      <Row>
        <Button
          grow
          icon="upload"
          label={value ? t`Replace the logo` : t`Upload a logo`}
          loading={busy}
          onPress={() => run(upload)}
        />
        {value && <Button label={t`Remove the logo`} onPress={() => onChange(null)} />}
      </Row>
      {refusal && <Banner tone="danger" message={refusal} />}
    </>
  );
}
