import { render, screen, fireEvent, act } from '@testing-library/react-native';
import { z } from 'zod';
import { LanguageProvider } from '@/i18n';
import { FieldError, useAppForm } from '@/ui';

const schema = z.object({
  name: z.string().min(1),
  barcode: z.string().min(4).optional(),
  price: z.int().min(100),
  cost: z.int().nullable(),
});

function ProductForm({ onSubmit }) {
  const form = useAppForm({
    schema,
    defaultValues: { name: '', barcode: '', price: null, cost: null },
    onSubmit,
  });
  return (
    <form.AppForm>
      <form.AppField name="name">{(field) => <field.Text label="名称" />}</form.AppField>
      <form.AppField name="barcode">{(field) => <field.Text label="条码" />}</form.AppField>
      <form.AppField name="price">{(field) => <field.Money label="售价" />}</form.AppField>
      <form.AppField name="cost">{(field) => <field.Money label="成本" />}</form.AppField>
      <form.SubmitButton label="保存" />
    </form.AppForm>
  );
}

const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

async function save() {
  fireEvent.press(screen.getByRole('button', { name: '保存' }));
  await act(() => jest.runAllTimersAsync());
}

async function fillIn(onSubmit, texts = {}) {
  render(<ProductForm onSubmit={onSubmit} />, { wrapper: LanguageProvider });
  for (const [label, text] of Object.entries({ 名称: '手机壳', 售价: '19.9', ...texts }))
    await type(label, text);
}

beforeEach(() => jest.useFakeTimers());

test('submits yuan as fen, and each blank as its schema wants it', async () => {
  const onSubmit = jest.fn();
  await fillIn(onSubmit);
  await save();

  expect(onSubmit.mock.calls).toEqual([[{ name: '手机壳', price: 1990, cost: null }]]);
  expect(screen.getByLabelText('售价')).toHaveDisplayValue('19.9');
});

test('words problems in Chinese and in yuan, and drops each as it is mended', async () => {
  const onSubmit = jest.fn();
  await fillIn(onSubmit, { 名称: '', 售价: '0.5' });
  expect(screen.queryByText('此项必填')).toBeNull();

  await save();
  expect(screen.getByText('此项必填')).toBeVisible();
  expect(screen.getByText('不能小于 ¥1.00')).toBeVisible();
  expect(onSubmit).not.toHaveBeenCalled();

  await type('名称', '手机壳');
  expect(screen.queryByText('此项必填')).toBeNull();
  await type('售价', '5');
  await save();
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('refuses a mistyped optional amount rather than saving it as blank', async () => {
  const onSubmit = jest.fn();
  await fillIn(onSubmit, { 成本: '12.345' });
  await save();

  expect(onSubmit).not.toHaveBeenCalled();
  expect(screen.getByText('请输入金额，如 19.90')).toBeVisible();
  expect(screen.getByLabelText('成本')).toHaveDisplayValue('12.345');
});

test.each([new Error('连不上服务器'), new FieldError('barcode', '条码已存在')])(
  'shows %s, keeps what was typed, and can be sent again unchanged',
  async (refusal) => {
    const onSubmit = jest.fn().mockRejectedValueOnce(refusal);
    await fillIn(onSubmit);
    await save();
    expect(screen.getByText(refusal.message)).toBeVisible();
    expect(screen.getByLabelText('名称')).toHaveDisplayValue('手机壳');

    await save();
    expect(onSubmit).toHaveBeenCalledTimes(2);
    expect(screen.queryByText(refusal.message)).toBeNull();
  },
);

test('a refusal beside one field does not block saving after another is changed', async () => {
  const onSubmit = jest.fn().mockRejectedValueOnce(new FieldError('barcode', '条码已存在'));
  await fillIn(onSubmit);
  await save();
  await type('名称', '保护壳');
  await save();

  expect(onSubmit).toHaveBeenCalledTimes(2);
});
