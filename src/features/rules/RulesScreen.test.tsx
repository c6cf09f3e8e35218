import { buildUser } from '@dev/testing/factories';
import { renderScreen } from '@dev/testing/renderScreen';
import type { Rule } from '@domain/rule';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RulesScreen } from './RulesScreen';

const RULE: Rule = {
  id: 'rule-1',
  text: 'No receipts',
  active: true,
  requiresAi: false,
  createdAt: 1,
};

async function renderRules(rules: Rule[], { live = true, isModelConfigured = false } = {}) {
  const fakes = await renderScreen(RulesScreen, {
    documents: { user: buildUser({ entitlement: { live, expiresAt: null } }), rules },
    handlers: { openAccount: () => ({ isModelConfigured }) },
  });
  const { server, handlers } = fakes;
  const getOtherRules = (id: string) => server.documents.rules.filter((rule) => rule.id !== id);
  handlers.saveRule = (input) => {
    server.update({ rules: [...getOtherRules(input.id), { ...RULE, ...input }] });
    return null;
  };
  handlers.deleteRule = ({ id }) => {
    server.update({ rules: getOtherRules(id) });
    return null;
  };
  return fakes;
}

const pressButton = (name: string | RegExp) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const enterText = (text: string) => fireEvent.changeText(screen.getByLabelText('Your rule'), text);

test('without a subscription, it leads to the Store and lists kept rules as paused', async () => {
  const { getCurrentRoute } = await renderRules([RULE], { live: false });
  expect(screen.getByText('Paused until you subscribe')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
  await pressButton('See Dayroll Live');
  expect(getCurrentRoute()?.name).toBe('Store');
});

test('a saved suggestion becomes a rule and is no longer suggested', async () => {
  await renderRules([]);
  await pressButton(/photos with receipts/);
  await pressButton('Save rule');
  expect(screen.getByRole('switch', { name: /photos with receipts/ })).toBeChecked();
  expect(screen.getAllByText(/photos with receipts/)).toHaveLength(1);
});

test('the editor counts characters and refuses a blank rule', async () => {
  await renderRules([]);
  await pressButton('Add a rule');
  enterText('   ');
  expect(screen.getByText('3 / 200')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save rule' })).toBeDisabled();
});

test('editing replaces the text of the same rule', async () => {
  const { server } = await renderRules([RULE]);
  await pressButton(/^Edit rule/);
  enterText(' No invoices ');
  await pressButton('Save rule');
  expect(server.documents.rules).toMatchObject([{ id: RULE.id, text: 'No invoices' }]);
});

test('a failed save keeps the text and says why', async () => {
  const { handlers } = await renderRules([]);
  handlers.saveRule = undefined;
  await pressButton('Add a rule');
  enterText('No invoices');
  await pressButton('Save rule');
  expect(screen.getByText(/Couldn’t reach Dayroll/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your rule')).toHaveDisplayValue('No invoices');
});

test('text in a dismissed editor can be brought back', async () => {
  await renderRules([]);
  await pressButton('Add a rule');
  enterText('No invoices');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Your rule')).toHaveDisplayValue('No invoices');
});

test('the switch turns a rule off', async () => {
  const { server } = await renderRules([RULE]);
  await act(async () => fireEvent.press(screen.getByRole('switch')));
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(server.documents.rules).toMatchObject([{ active: false }]);
});

test('a deletion can be undone', async () => {
  await renderRules([RULE]);
  await pressButton(/^Edit rule/);
  await pressButton('Delete rule');
  expect(screen.queryByText(RULE.text)).toBeNull();
  await pressButton('Undo');
  expect(screen.getByText(RULE.text)).toBeOnTheScreen();
});

test.each([
  [true, 'AI picks are off'],
  [false, 'AI picks aren’t available'],
])(
  'with isModelConfigured %s, a rule that needs AI says "%s"',
  async (isModelConfigured, title) => {
    await renderRules([{ ...RULE, text: 'No dogs', requiresAi: true }], { isModelConfigured });
    expect(screen.getByText('Needs AI picks')).toBeOnTheScreen();
    expect(screen.getByText(title)).toBeOnTheScreen();
  }
);
