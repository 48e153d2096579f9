import { readdirSync } from 'node:fs';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Providers } from '@/components/shell/Providers';
import { createCard } from '@/dev/demo/cards';
import { SubscriptionScenario } from '@/dev/scenario/subscriptions';
import { openRuntime } from '@/lib/app/runtime';
import { TEXTS } from '@/locales';
import { openMemorySession } from '@/test/support/memorySession';
import { createMemoryWorld } from '@/test/support/memoryWorld';
import { createRuntime, services } from './runtime';

jest.mock('@/lib/app/runtime', () => ({ openRuntime: jest.fn() }));

const ROUTES = readdirSync('app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !/(^|\/)[_+]/.test(file))
  .map((file) => `/${file.replace(/(\/index)?\.tsx$/, '')}`);
const GROUP_TABS = ['balances', 'subscriptions', 'cards'].map((tab) => `/(main)/groups/[groupId]?tab=${tab}`);
const SIGNED_IN_ROUTES = [...ROUTES.filter((route) => route.startsWith('/(main)')), ...GROUP_TABS];
const SIGNED_OUT_ROUTES = ROUTES.filter((route) => !route.startsWith('/(main)'));

let session;
let routeParams;

beforeAll(async () => {
  const world = createMemoryWorld();
  const ada = await world.person('Ada', { pro: true });
  const group = await world.group(ada, { externals: ['Ben'] });
  routeParams = {
    groupId: group.id,
    code: (await group.read()).inviteCode,
    participantId: group.idOf('Ben'),
    expenseId: (await group.addExpense(ada, { payer: 'Ben', amountMinor: 9000 })).id,
    settlementId: await group.pay(ada, ada, 'Ben', 500),
    subscriptionId: (await new SubscriptionScenario(world, group).add(ada, {})).id,
    cardId: await createCard(ada, { sharedGroupIds: [group.id] }),
    from: group.idOf(ada),
    to: group.idOf('Ben'),
  };
  session = await openMemorySession(world, ada, { services });
});
afterAll(() => session.close());
afterEach(() => jest.restoreAllMocks());

/** Returns the strings that are rendered outside a `Text`. They crash a phone, and a browser displays them. */
function findUnwrappedStrings(node) {
  if (typeof node === 'string') return [node];
  return /Text|TSpan/.test(node.type) ? [] : (node.children ?? []).flatMap(findUnwrappedStrings);
}

const isControl = (node) => !!node.props.onClick || /TextInput|Switch/.test(node.type);

/** Returns the controls inside an `accessible` view. VoiceOver cannot focus them, and a browser can. */
function findUnreachableControls(node, isInsideAccessible = false) {
  if (typeof node === 'string' || node.props['aria-hidden']) return [];
  if (isInsideAccessible && isControl(node)) return [node.props.accessibilityLabel ?? node.props.className];
  return (node.children ?? []).flatMap((child) =>
    findUnreachableControls(child, isInsideAccessible || node.props.accessible),
  );
}

async function expectRouteToRender(route: string, identityState) {
  const consoleError = jest.spyOn(console, 'error');
  const runtime = createRuntime(identityState);
  openRuntime.mockResolvedValue(runtime);
  const pathname = route.replace(/\[(\w+)\]/g, (_, name) => routeParams[name]);
  const query = route.endsWith('/settle') ? `?from=${routeParams.from}&to=${routeParams.to}` : '';

  renderRouter('app', {
    initialUrl: pathname + query,
    wrapper: ({ children }) => <Providers services={runtime.services}>{children}</Providers>,
  });
  await screen.findAllByRole('heading');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.queryByText(TEXTS.en.common.crash.title)).toBeNull();
  expect(screen.queryByText(TEXTS.en.common.missing.title)).toBeNull();
  expect([screen.toJSON()].flat().flatMap(findUnwrappedStrings)).toEqual([]);
  expect([screen.toJSON()].flat().flatMap((node) => findUnreachableControls(node))).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
}

test.each(SIGNED_IN_ROUTES)('%s renders for a signed-in user', (route) =>
  expectRouteToRender(route, { status: 'signedIn', session }),
);

test.each(SIGNED_OUT_ROUTES)('%s renders for a signed-out user', (route) =>
  expectRouteToRender(route, { status: 'signedOut', expired: false }),
);

test('/verify-email renders for an unverified user', () =>
  expectRouteToRender('/verify-email', { status: 'unverified', email: 'ada@example.com' }));
